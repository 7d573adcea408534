import { sum } from '@core/money';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CopyAge } from '@/components/round/CopyAge';
import { QueueActions } from '@/components/round/QueueActions';
import { QueueRow } from '@/components/round/QueueRow';
import { Button, Card, EmptyState, List, Notice, Screen, Text } from '@/components/ui';
import { useRoundState, useWaitingItems } from '@/hooks/useRound';
import { useFreshRound } from '@/hooks/useTasks';
import { currentRound, syncNow } from '@/services/round/device';
import type { SyncItem } from '@/services/round/sync-item';

/** Rejects with the reason if not everything got through, which the button then shows. */
async function sendNow(): Promise<void> {
  await syncNow();
  const { failure } = currentRound().state;
  if (failure instanceof Error) throw failure;
}

function Summary({ items }: { items: SyncItem[] }): ReactElement {
  const { t } = useTranslation();
  const cash = sum(items, (item) => (item.kind === 'payment' ? item.payload.amount : 0));
  const canSend = items.some((item) => !item.refusal);
  return (
    <Card>
      <View>
        <Text variant="amount">{t('round.queue.waiting', { value: items.length })}</Text>
        {cash > 0 && <Text tone="slate">{t('round.queue.cashTotal', { amount: cash })}</Text>}
      </View>
      {canSend && (
        <>
          <Text variant="small" tone="slate">
            {t('round.queue.safe')}
          </Text>
          <Button icon={RefreshCw} label={t('round.queue.sendNow')} onPress={sendNow} />
        </>
      )}
    </Card>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  useFreshRound();
  const items = useWaitingItems();
  const isLoaded = useRoundState((state) => state.isLoaded);
  const customers = useRoundState((state) => state.customers);
  const unreadableCount = useRoundState((state) => state.unreadableCount);
  const refusedFirst = [...items.filter((item) => item.refusal), ...items.filter((item) => !item.refusal)];
  return (
    <Screen section="sync" width="form" title={t('common.sections.sync')} scroll={false}>
      <List
        query={{ data: isLoaded ? refusedFirst : undefined, error: null, refetch: syncNow }}
        keyOf={({ id }) => id}
        renderItem={(item) => (
          <>
            <QueueRow item={item} />
            <QueueActions item={item} customer={customers.get(item.payload.customerId)} />
          </>
        )}
        header={
          <>
            <CopyAge />
            <Notice
              tone="danger"
              message={unreadableCount > 0 ? t('round.queue.unreadable', { value: unreadableCount }) : null}
            />
            {items.length > 0 && <Summary items={items} />}
          </>
        }
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="good"
            title={t('round.queue.empty')}
            message={t('round.queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
