import { problemOf } from '@core/api/field-problems';
import { Refusal } from '@core/refusal';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { errorText } from '@/lib/error-text';
import { ApiError } from '@/services/api-error';

type FormOptions<Values, Schema extends z.ZodType> = {
  /** The same schema that the server checks with, usually an endpoint's `body`. */
  schema: Schema;
  initial: Values;
  /** For when the fields are not shaped as the schema is. */
  toInput?: (values: Values) => unknown;
  onSubmit: (valid: z.output<Schema>, values: Values) => unknown;
};

export type Form<Values, Output = unknown> = {
  values: Values;
  set: (changes: Partial<Values>) => void;
  /** Spread this on an input. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** The error at a nested path, such as `blocks.1.upToM3`. */
  errorAt: (path: string) => string | undefined;
  /** The values as the schema gives them, or null while any is wrong. */
  valid: Output | null;
  /** What to show by the save button after a save that failed. */
  failure: string | null;
  dirty: boolean;
  busy: boolean;
  submit: () => Promise<void>;
};

/** Starts a number field at a value, while allowing for its being emptied. */
export function typedNumber(value: number | null): number | null {
  return value;
}

function issueText(issue: z.core.$ZodIssue, t: TFunction): string {
  if (issue.input === null || issue.input === undefined || issue.input === '') return t('fields.required');
  if (Number.isNaN(issue.input)) return t('fields.not_whole');
  const limit = 'maximum' in issue ? issue.maximum : 'minimum' in issue ? issue.minimum : undefined;
  return t(`fields.${problemOf(issue)}`, { limit: Number(limit) });
}

function fieldAtFault(error: unknown): string | undefined {
  const field = error instanceof ApiError || error instanceof Refusal ? error.details.field : undefined;
  return typeof field === 'string' ? field : undefined;
}

/** Form state checked by one of core's schemas. A failed save keeps what was typed and says why, by the field. */
export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values, z.output<Schema>> {
  const { schema, initial, toInput, onSubmit } = options;
  const { t } = useTranslation();
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(initial);
  const [tried, setTried] = useState(false);
  const [thrown, setThrown] = useState<unknown>(null);
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  const parsed = schema.safeParse(toInput ? toInput(values) : values, { reportInput: true });
  const issues = tried ? (parsed.error?.issues ?? []) : [];
  const refusedField = fieldAtFault(thrown);
  const dirty = JSON.stringify(values) !== JSON.stringify(saved);

  const errorAt = (path: string): string | undefined => {
    const issue = issues.find((candidate) => candidate.path.join('.') === path);
    if (issue) return issueText(issue, t);
    return path === refusedField ? errorText(thrown) : undefined;
  };

  const set = (changes: Partial<Values>): void => {
    setValues((current) => ({ ...current, ...changes }));
    setThrown(null);
  };

  const submit = async (): Promise<void> => {
    if (saving.current) return;
    setTried(true);
    setThrown(null);
    if (!parsed.success) return;
    saving.current = true;
    setBusy(true);
    try {
      await onSubmit(parsed.data, values);
      setSaved(values);
    } catch (error) {
      setThrown(error);
    }
    saving.current = false;
    setBusy(false);
  };

  const hasMarkedField = issues.length > 0 || (refusedField !== undefined && refusedField in values);
  return {
    values,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: errorAt(name),
    }),
    errorAt,
    valid: parsed.success ? parsed.data : null,
    failure: hasMarkedField ? t('common.checkFields') : thrown ? errorText(thrown) : null,
    dirty,
    busy,
    submit,
  };
}
