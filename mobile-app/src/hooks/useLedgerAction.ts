import { type Effect, type Endpoint, type InputOf, type ParamsOf, previewOf } from '@core/api/endpoint';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { toast } from '@/lib/toast';
import { type AnyInput, call } from '@/services/api';
import { mutate } from '@/services/queries';

import { useDebounced } from './useDebounced';
import { type Form, useForm } from './useForm';

type ActionOptions<E extends Endpoint, Values> = {
  endpoint: E & { body: z.ZodType };
  params?: ParamsOf<E>;
  initial: Values;
  /** For when the fields are not shaped as the endpoint's body is. */
  toInput?: (values: Values) => { [Name in keyof InputOf<E, 'body'>]: unknown };
  onDone: () => void;
};

/** What the typed values would do. With no effect, no error and nothing pending, a field is still to be filled in. */
export type EffectPreview = { effect?: Effect | null; error: unknown; pending: boolean };

export type LedgerAction<Values> = { form: Form<Values>; preview: EffectPreview };

/** The form of an action that can change a balance, with the server's own dry run of it as the user types. */
export function useLedgerAction<E extends Endpoint, Values extends object>(
  options: ActionOptions<E, Values>,
): LedgerAction<Values> {
  const { params, initial, toInput = (values: Values): object => values, onDone } = options;
  const { t } = useTranslation();
  const { body: schema } = options.endpoint;
  const endpoint: Endpoint = options.endpoint;
  const inputOf = (body: unknown): AnyInput => ({ params, body });

  const form = useForm({
    schema,
    initial,
    toInput,
    onSubmit: async (body) => {
      await mutate(endpoint, inputOf(body));
      toast(t('common.saved'));
      onDone();
    },
  });

  // The words do not change the figures, so the effect shows before a reason is typed and stays while it is.
  const figures = schema.safeParse({ ...toInput(form.values), reason: '-', note: undefined });
  const wanted = figures.success ? JSON.stringify(figures.data) : null;
  const asked = useDebounced(wanted);
  const dryRun: Endpoint = previewOf(endpoint);
  const { data, error, isPending } = useQuery({
    queryKey: [dryRun.path, params, asked],
    queryFn: () =>
      call(dryRun, inputOf(JSON.parse(asked ?? ''))) as Promise<unknown> as Promise<Effect | null>,
    enabled: asked !== null && !form.busy,
    gcTime: 0,
  });

  if (wanted === null) return { form, preview: { error: null, pending: false } };
  if (wanted !== asked || isPending) return { form, preview: { error: null, pending: true } };
  return { form, preview: { effect: error ? null : data, error, pending: false } };
}
