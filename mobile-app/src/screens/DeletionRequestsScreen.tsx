import { listDeletionRequests } from '@core/api/privacy';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestBadges } from '@/components/privacy/RequestBadges';
import { EmptyState, List, ListRow, Screen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = usePagedQuery(listDeletionRequests, {});
  return (
    <Screen title={t('accounts.privacy.requests.title')} parent="/settings" width="form" scroll={false}>
      <List
        query={requests}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('accounts.privacy.requests.none')}
            message={t('accounts.privacy.requests.noneHint')}
          />
        }
        renderItem={({ customer, ...request }) => (
          <ListRow
            title={customerName(t, customer)}
            subtitle={joinFacts(customer.customerNo, customer.address)}
            onPress={customer.name ? () => router.navigate(`/customers/${customer.id}`) : undefined}
          >
            <RequestBadges request={request} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
