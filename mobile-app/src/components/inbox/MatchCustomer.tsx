import type { CustomerLabel } from '@core/api/customers';
import { matchInboxItem } from '@core/api/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Notice, RowGroup, SearchBar, Text } from '@/components/ui';
import { useRoundCustomers } from '@/hooks/useRound';
import { errorText } from '@/lib/error-text';
import { joinFacts } from '@/lib/join-facts';
import { mutate } from '@/services/queries';

import type { InboxItem } from './inbox-item';

const SHOWN_MATCHES = 6;

/** The likely customers first, and a search for any other. */
export function MatchCustomer({
  item,
  onMatched,
}: {
  item: InboxItem;
  onMatched?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [failure, setFailure] = useState<string | null>(null);
  const { suggestedCustomer: suggested, candidates } = item;
  const found = (useRoundCustomers({ q }).data ?? []).filter(({ erasedAt }) => !erasedAt);
  const likely = suggested ? [suggested, ...candidates.filter(({ id }) => id !== suggested.id)] : candidates;
  const offered: CustomerLabel[] = q.trim() ? found.slice(0, SHOWN_MATCHES) : likely;

  const choose = (customerId: string): void =>
    void mutate(matchInboxItem, { params: { id: item.id }, body: { customerId } }).then(
      onMatched,
      (error: unknown) => setFailure(errorText(error)),
    );

  return (
    <>
      <SearchBar label={t('channels.inbox.searchHint')} value={q} onChange={setQ} />
      <Notice tone="danger" message={failure} />
      {offered.length === 0 && q.trim() !== '' && <Text tone="slate">{t('common.noMatch')}</Text>}
      {offered.length > 0 && (
        <RowGroup>
          {offered.map(({ id, name, customerNo, address }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={joinFacts(customerNo, address)}
              onPress={() => choose(id)}
            >
              {id === suggested?.id && <Badge tone="info" label={t('channels.inbox.suggested')} />}
              {candidates.some((other) => other.id === id) && (
                <Badge label={t('channels.inbox.sameNumber')} />
              )}
            </ListRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}
