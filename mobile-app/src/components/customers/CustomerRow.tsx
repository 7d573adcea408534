import type { Customer } from '@core/api/customers';
import { formatRupiah } from '@core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/ui';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

import { StatusBadge } from './StatusBadge';

export function CustomerRow({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { id, customerNo, address, status, balance } = customer;
  return (
    <ListRow
      title={customerName(t, customer)}
      subtitle={joinFacts(customerNo, address)}
      onPress={() => router.navigate(`/customers/${id}`)}
      trailing={
        balance !== 0 && (
          <>
            <Text variant="strong" tone={balance > 0 ? 'ink' : 'green'}>
              {formatRupiah(Math.abs(balance))}
            </Text>
            <Text variant="caption" tone={balance > 0 ? 'amber' : 'green'}>
              {t(balance > 0 ? 'customers.owed.title' : 'customers.owed.credit')}
            </Text>
          </>
        )
      }
    >
      {status !== 'active' && <StatusBadge status={status} />}
    </ListRow>
  );
}
