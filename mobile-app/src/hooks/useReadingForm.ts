import { meterValue, note } from '@core/api/fields';
import type { RoundCustomer } from '@core/api/round';
import { currentValue } from '@core/meter/meter';
import type { Period } from '@core/period';
import { Refusal } from '@core/refusal';
import { meterFor } from '@core/standing';
import { useState } from 'react';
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

type Values = { value: number | null; note: string; insists: boolean };

export type ReadingFormState = {
  form: Form<Values>;
  photoReading: PhotoReading;
  previous: number;
  /** Null until there is a value that the rules accept. */
  outlook: Outlook | null;
  valueError: string | undefined;
  /** The value is below the previous one, and that has been pointed out. */
  offersInsisting: boolean;
  /** For a new photo, whose digits take the place of whatever is in the field. */
  clearValue: () => void;
};

type ReadingFormOptions = {
  customer: RoundCustomer;
  period: Period;
  photo: MeterPhoto | null;
  save: (draft: Draft<ReadingItem>, reading: PhotoReading) => Promise<void>;
};

export function useReadingForm({ customer, period, photo, save }: ReadingFormOptions): ReadingFormState {
  const { isManager } = useSession();
  const [suggestion, setSuggestion] = useState<{ of: MeterPhoto | null; value: number } | null>(null);
  const suggested = suggestion?.of === photo ? suggestion.value : null;
  const previous = currentValue(meterFor(customer.standing, period));

  // What was typed before the answer came stays, and counts as typed unaided.
  const photoReading = usePhotoReading(customer.id, photo, (value) => {
    if (form.values.value !== null) return;
    form.set({ value });
    setSuggestion({ of: photo, value });
  });

  const entryWith = (value: number, values: Values): ReadingEntry => ({
    period,
    value,
    source: suggested === null ? 'manual' : 'officer',
    note: values.note.trim(),
    photo: photo && (photoReading.status === 'read' ? photoReading.photo : {}),
    ...insistence(isManager, values.insists && value < previous),
  });
  const judge = (values: Values): Outlook | Refusal | null => {
    const { data: value } = meterValue.safeParse(values.value);
    return value === undefined ? null : outlookOrRefusal(visitTo(customer), entryWith(value, values));
  };

  const form: Form<Values> = useForm({
    schema: Fields,
    initial: { value: null, note: '', insists: false } as Values,
    onSubmit: ({ value }, values) => {
      const draft = draftReading(newId(), visitTo(customer), entryWith(value, values));
      return save(draft, photoReading);
    },
  });

  const judged = judge(form.values);
  const refusal = judged instanceof Refusal ? judged : null;
  const { value, insists } = form.values;
  // A value on its way from "1" to "135" is no mistake yet. One that the photo gave is complete.
  const valueError =
    form.errorAt('value') ?? (refusal && value === suggested ? errorText(refusal) : undefined);
  return {
    form,
    photoReading,
    previous,
    outlook: judged instanceof Refusal ? null : judged,
    valueError,
    offersInsisting: value !== null && value < previous && (insists || valueError !== undefined),
    clearValue: () => form.set({ value: null, insists: false }),
  };
}
