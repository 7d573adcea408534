import { formatRupiah } from '@core/money';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Notice, Submit, Text } from '@/components/ui';
import type { Form } from '@/hooks/useForm';
import type { EffectPreview } from '@/hooks/useLedgerAction';
import { errorText } from '@/lib/error-text';

function Figure({ label, amount, testID }: { label: string; amount: number; testID: string }): ReactElement {
  return (
    <View>
      <Text variant="small" tone="slate">
        {label}
      </Text>
      <Text variant="amount" testID={testID}>
        {formatRupiah(amount)}
      </Text>
    </View>
  );
}

function EffectPanel({ effect, pending }: EffectPreview): ReactElement {
  const { t } = useTranslation();
  const change = effect ? effect.balanceAfter - effect.balanceBefore : 0;
  const summary = change === 0 ? 'same' : change > 0 ? 'up' : 'down';
  return (
    <View aria-live="polite" className="gap-1 rounded-field bg-teal-tint p-3">
      <Text variant="label" tone="teal">
        {effect && effect.customers > 1
          ? t('actions.effect.many', { count: effect.customers })
          : t('actions.effect.title')}
      </Text>
      {effect && change !== 0 && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Figure testID="balance-before" label={t('actions.effect.before')} amount={effect.balanceBefore} />
          <Icon as={ArrowRight} color="teal" />
          <Figure testID="balance-after" label={t('actions.effect.after')} amount={effect.balanceAfter} />
        </View>
      )}
      <Text variant="small" tone="slate">
        {effect
          ? t(`actions.effect.${summary}`, { amount: Math.abs(change) })
          : t(pending ? 'actions.effect.working' : 'actions.effect.waiting')}
        {effect &&
          change !== 0 &&
          Math.min(effect.balanceBefore, effect.balanceAfter) < 0 &&
          ` ${t('actions.effect.credit')}`}
      </Text>
    </View>
  );
}

export type EffectSubmitProps = {
  action: { form: Pick<Form<object>, 'failure' | 'busy' | 'submit' | 'dirty'>; preview: EffectPreview };
  submitLabel?: string;
  danger?: boolean;
};

/** The effect on the balance, and a save button that waits until that effect is on screen. */
export function EffectSubmit({ action: { form, preview }, ...button }: EffectSubmitProps): ReactElement {
  return (
    <>
      {preview.error ? (
        <Notice tone="warning" message={form.failure ? null : errorText(preview.error)} />
      ) : (
        <EffectPanel {...preview} />
      )}
      <Submit form={form} disabled={preview.pending} {...button} />
    </>
  );
}
