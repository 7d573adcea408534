import { meterValue, note } from '@core/api/fields';
import type { Photo } from '@core/api/readings';
import type { RoundCustomer } from '@core/api/round';
import { currentValue } from '@core/meter/meter';
import type { Period } from '@core/period';
import { Refusal } from '@core/refusal';
import { meterFor } from '@core/standing';

import { z } from 'zod';

import { errorText } from '@/lib/error-text';
import { newId } from '@/lib/id';
import { visitTo } from '@/services/round/device';
import {
  draftReading,
  insistence,
  type Outlook,
  outlookOrRefusal,
  type ReadingEntry,
} from '@/services/round/drafts';
import type { MeterPhoto } from '@/services/round/photo-limits';
import type { Draft, ReadingItem } from '@/services/round/sync-item';

import { type Form, useForm } from './useForm';
import { type PhotoReading, usePhotoReading } from './usePhotoReading';
import { useSession } from './useSession';

const Fields = z.object({ value: meterValue, note });

type Values = {
  /** Undefined until something is typed. Until then the field shows what the photo gave. */
  value: number | null | undefined;
  /** The photo's digits were on screen when typing began. */
  isAided: boolean;
  note: string;
  insists: boolean;
};

const UNTOUCHED: Values = { value: undefined, isAided: false, note: '', insists: false };

export type ReadingFormState = {
  form: Form<Values>;
  photoReading: PhotoReading;
  previous: number;
  /** Null until there is a value that the rules accept. */
  outlook: Outlook | null;
  valueField: { value: number | null; onChange: (value: number | null) => void; error: string | undefined };
  /** The value is below the previous one, and that has been pointed out. */
  offersInsisting: boolean;
  /** For a new photo, whose digits take the place of whatever is in the field. */
  clearValue: () => void;
};

type ReadingFormOptions = {
  customer: RoundCustomer;
  period: Period;
  photo: MeterPhoto | null;
  save: (draft: Draft<ReadingItem>, found: Photo | null) => Promise<void>;
};

export function useReadingForm({ customer, period, photo, save }: ReadingFormOptions): ReadingFormState {
  const { isManager } = useSession();
  const photoReading = usePhotoReading(customer.id, photo);
  const read = photoReading.status === 'read' ? photoReading.photo : null;
  const suggested = read?.ocrValue ?? null;
  const previous = currentValue(meterFor(customer.standing, period));

  const valueOf = ({ value }: Values): number | null => (value === undefined ? suggested : value);
  const wasAided = ({ value, isAided }: Values): boolean =>
    value === undefined ? suggested !== null : isAided;
  const entryWith = (value: number, values: Values): ReadingEntry => ({
    period,
    value,
    source: wasAided(values) ? 'officer' : 'manual',
    note: values.note.trim(),
    photo: photo && (read ?? {}),
    ...insistence(isManager, values.insists && value < previous),
  });

  const form = useForm({
    schema: Fields,
    initial: UNTOUCHED,
    toInput: (values) => ({ ...values, value: valueOf(values) }),
    onSubmit: ({ value }, values) =>
      save(draftReading(newId(), visitTo(customer), entryWith(value, values)), read),
  });

  const { values, set } = form;
  const value = valueOf(values);
  const valid = meterValue.safeParse(value).data;
  const judged = valid === undefined ? null : outlookOrRefusal(visitTo(customer), entryWith(valid, values));
  // A value on its way from "1" to "135" is no mistake yet. One that the photo gave is complete.
  const early = judged instanceof Refusal && value === suggested ? errorText(judged) : undefined;
  const error = form.errorAt('value') ?? early;
  return {
    form,
    photoReading,
    previous,
    outlook: judged instanceof Refusal ? null : judged,
    valueField: { value, error, onChange: (typed) => set({ value: typed, isAided: wasAided(values) }) },
    offersInsisting: value !== null && value < previous && (values.insists || error !== undefined),
    clearValue: () => set({ ...UNTOUCHED, note: values.note }),
  };
}
