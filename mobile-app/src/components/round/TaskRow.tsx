import type { RoundCustomer } from '@core/api/round';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components/ui';
import { useRoundState } from '@/hooks/useRound';

import { whereabouts } from './words';

export function TaskRow({ customer }: { customer: RoundCustomer }): ReactElement {
  const { t } = useTranslation();
  const { id, name, customerNo, balance } = customer;
  const wasRefused = useRoundState(({ waiting }) =>
    waiting.some((item) => item.kind === 'reading' && item.refusal && item.payload.customerId === id),
  );
  return (
    <ListRow
      testID="task"
      title={name}
      subtitle={whereabouts(t, customer)}
      trailing={
        <Text variant="small" tone="hint" numberOfLines={1} className="max-w-24">
          {customerNo}
        </Text>
      }
      onPress={() => router.push(`/read/${id}`)}
    >
      {wasRefused && <Badge tone="danger" label={t('round.refused')} />}
      {balance > 0 && <Badge tone="warning" label={t('round.tasks.owes', { amount: balance })} />}
    </ListRow>
  );
}
