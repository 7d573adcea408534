import { listInbox } from '@core/api/inbox';
import { formatWhole } from '@core/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxBadge } from '@/components/inbox/InboxBadge';
import { Button, EmptyState, List, ListRow, Photo, Pills, Screen, Text } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

const FILTERS = ['waiting', 'done', 'all'] as const;
const POLL_MS = 15_000;

/** Meter photos that residents sent over WhatsApp. */
export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { utility } = useSession();
  const [show, setShow] = useState<(typeof FILTERS)[number]>('waiting');
  const query = usePagedQuery(listInbox, { query: { show } }, { pollMs: POLL_MS });
  return (
    <Screen title={t('channels.inbox.title')} section="inbox" scroll={false}>
      <List
        query={query}
        keyOf={({ id }) => id}
        header={
          <Pills
            label={t('channels.inbox.filter')}
            options={FILTERS.map((value) => ({ value, label: t(`channels.inbox.show.${value}`) }))}
            value={show}
            onChange={setShow}
          />
        }
        empty={
          <EmptyState
            title={t(show === 'waiting' ? 'channels.inbox.empty.waiting' : 'channels.inbox.empty.other')}
            message={t('channels.inbox.empty.hint')}
          >
            {!utility.hasWhatsapp && (
              <Button label={t('channels.run.openSetUp')} onPress={() => router.push('/settings/whatsapp')} />
            )}
          </EmptyState>
        }
        renderItem={(item) => {
          const { customer, suggestedCustomer } = item;
          const value = item.reading?.value ?? item.ocrValue;
          const whose = customer?.customerNo ?? (suggestedCustomer && `${suggestedCustomer.customerNo}?`);
          return (
            <ListRow
              testID="inbox-row"
              leading={<Photo thumbnail photoKey={item.mediaKey} />}
              title={
                customer ? customerName(t, customer) : (item.fromNumber ?? t('channels.inbox.hiddenNumber'))
              }
              subtitle={joinFacts(whose, format.instant(item.receivedAt))}
              trailing={<Text variant="heading">{value === null ? '–' : formatWhole(value)}</Text>}
              onPress={() => router.push(`/inbox/${item.id}`)}
            >
              <InboxBadge item={item} />
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
