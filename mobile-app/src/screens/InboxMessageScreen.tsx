import { getInboxItem } from '@core/api/inbox';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/customers/CustomerLink';
import { InboxReview } from '@/components/inbox/InboxReview';
import { Columns, Photo, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';

/** One resident's photo, beside its figures. */
export function InboxMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getInboxItem, { params: { id } });
  return (
    <Screen
      title={t('channels.inbox.one')}
      subtitle={query.data && format.instant(query.data.receivedAt)}
      parent="/inbox"
    >
      <QueryView query={query}>
        {(item) => (
          <Columns
            first={
              <>
                {item.customer && <CustomerLink customer={item.customer} />}
                <Photo photoKey={item.mediaKey} found={item.photo} />
              </>
            }
            second={<InboxReview item={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
