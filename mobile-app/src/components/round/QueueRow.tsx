import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconDisc, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRoundCustomer } from '@/hooks/useRound';
import { useSession } from '@/hooks/useSession';
import { openSection } from '@/lib/open-section';
import { periodOfItem, type SyncItem } from '@/services/round/sync-item';

import { nameOf } from './words';

type QueueRowProps = {
  item: SyncItem;
  /** On the customer's own page, where the name goes without saying. */
  isOnCustomer?: boolean;
};

export function QueueRow({ item, isOnCustomer = false }: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const customer = useRoundCustomer(item.payload.customerId).data;
  const isCash = item.kind === 'payment';
  const what = isCash
    ? t('round.queue.cash', { amount: item.payload.amount })
    : t('round.queue.reading', { value: item.payload.value, period: periodOfItem(item) });
  const when = format.instant(isCash ? item.payload.paidAt : item.payload.takenAt);
  const open = isCash
    ? () => router.push(`/receipts/${item.id}`)
    : isOnCustomer
      ? () => openSection('/sync')
      : undefined;
  return (
    <ListRow
      testID="queue-item"
      leading={
        <IconDisc as={isCash ? Banknote : Gauge} tone={item.refusal ? 'danger' : isCash ? 'good' : 'info'} />
      }
      title={isOnCustomer ? what : nameOf(t, customer)}
      subtitle={isOnCustomer ? when : `${what}\n${when}`}
      onPress={open}
    >
      <Badge
        tone={item.refusal ? 'danger' : 'warning'}
        label={t(item.refusal ? 'round.refused' : 'round.notSynced')}
      />
      {!isOnCustomer && (
        <Badge
          label={t(item.attempts > 0 ? 'round.queue.attempts' : 'round.queue.untried', {
            value: item.attempts,
          })}
        />
      )}
      {item.ownerId !== user.id && (
        <Badge
          tone="info"
          label={t('round.queue.owner', { name: item.ownerName || t('common.formerOfficer') })}
        />
      )}
    </ListRow>
  );
}
