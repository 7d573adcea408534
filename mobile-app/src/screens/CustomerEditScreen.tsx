import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerEditor } from '@/components/customers/CustomerEditor';
import { FirstSteps } from '@/components/dashboard/FirstSteps';
import { ErrorState, Screen, Skeleton } from '@/components/ui';
import { useCustomerHistory } from '@/hooks/useCustomerHistory';
import { useTariffs } from '@/hooks/useTariffs';
import { refreshQueries } from '@/services/queries';

export function CustomerEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const tariffs = useTariffs();
  const history = useCustomerHistory(id);

  const needsTariff = id === undefined && tariffs.data?.some(({ active }) => active) === false;
  if (tariffs.data && !needsTariff && (id === undefined || history.data)) {
    return (
      <CustomerEditor
        tariffs={tariffs.data}
        customer={history.data?.customer}
        isOpeningLocked={history.data?.isOpeningLocked}
      />
    );
  }

  const error = tariffs.error ?? history.error;
  const waiting = error ? <ErrorState error={error} onRetry={refreshQueries} /> : <Skeleton />;
  return (
    <Screen title={t(id ? 'actions.edit.title' : 'customers.add')} parent="/customers">
      {needsTariff ? <FirstSteps hasTariff={false} /> : waiting}
    </Screen>
  );
}
