import { CustomerStatus } from '@core/api/customers';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { CopyAge } from '@/components/round/CopyAge';
import { Button, EmptyState, List, Screen, SearchBar, Select, Text } from '@/components/ui';
import { useRoundCustomers } from '@/hooks/useRound';
import { useSession } from '@/hooks/useSession';
import { useTariffs } from '@/hooks/useTariffs';

/** Searches the device's copy of the customers, so it answers at once and with no signal. */
function CustomerList(): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<CustomerStatus | ''>('');
  const [tariffId, setTariffId] = useState('');
  const tariffs = useTariffs(isManager).data ?? [];
  const customers = useRoundCustomers({
    q,
    status: status || undefined,
    tariffId: tariffId || undefined,
  });

  const header = (
    <>
      <View className="gap-3 wide:flex-row">
        <SearchBar className="wide:flex-1" label={t('customers.search')} value={q} onChange={setQ} />
        {isManager && (
          <View className="flex-row gap-3 wide:flex-1">
            <Select<CustomerStatus | ''>
              hideLabel
              className="flex-1"
              label={t('customers.statusLabel')}
              options={[
                { value: '', label: t('customers.allStatuses') },
                ...CustomerStatus.options.map((value) => ({ value, label: t(`customers.status.${value}`) })),
              ]}
              value={status}
              onChange={setStatus}
            />
            <Select
              hideLabel
              className="flex-1"
              label={t('tariffs.one')}
              options={[
                { value: '', label: t('customers.allTariffs') },
                ...tariffs.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={tariffId}
              onChange={setTariffId}
            />
          </View>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" tone="slate" aria-live="polite">
          {customers.data && t('customers.count', { count: customers.data.length })}
        </Text>
        {isManager && (
          <Button
            compact
            icon={Plus}
            label={t('common.add')}
            accessibilityLabel={t('customers.add')}
            onPress={() => router.navigate('/customers/new')}
          />
        )}
      </View>
      <CopyAge onlyIfOld />
    </>
  );

  return (
    <List
      query={customers}
      // By place, so that each letter typed rewrites the rows instead of building them anew.
      keyOf={(_, place) => String(place)}
      renderItem={(customer) => <CustomerRow customer={customer} />}
      header={header}
      searchesAsTyped
      filtered={Boolean(q || status || tariffId)}
      empty={
        <EmptyState
          icon={Users}
          title={t('customers.none')}
          message={t(isManager ? 'customers.noneForManager' : 'customers.noneForOfficer')}
        />
      }
    />
  );
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen section="customers" title={t('common.sections.customers')} scroll={false}>
      <CustomerList />
    </Screen>
  );
}
