import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TariffEditor } from '@/components/tariffs/TariffEditor';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useTariffs } from '@/hooks/useTariffs';

export function TariffEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const tariffs = useTariffs(id !== undefined);
  const tariff = tariffs.data?.find((candidate) => candidate.id === id);
  if (id === undefined || tariff) return <TariffEditor tariff={tariff} />;
  return (
    <Screen title={t('tariffs.edit')} parent="/tariffs">
      <QueryView query={tariffs}>{() => <EmptyState title={t('errors.not_found')} />}</QueryView>
    </Screen>
  );
}
