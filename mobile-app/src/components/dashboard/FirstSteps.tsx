import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState } from '@/components/ui';

/** What a utility with no customers does next. */
export function FirstSteps({ hasTariff }: { hasTariff: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      {hasTariff ? (
        <EmptyState
          icon={Users}
          title={t('dashboard.start.customersTitle')}
          message={t('dashboard.start.customersMessage')}
        >
          <Button icon={Plus} label={t('customers.add')} onPress={() => router.navigate('/customers/new')} />
          <Button
            compact
            variant="quiet"
            label={t('dashboard.start.import')}
            onPress={() => router.navigate('/import')}
          />
        </EmptyState>
      ) : (
        <EmptyState icon={Tags} title={t('dashboard.start.title')} message={t('dashboard.start.message')}>
          <Button icon={Plus} label={t('tariffs.add')} onPress={() => router.navigate('/tariffs/new')} />
        </EmptyState>
      )}
    </Card>
  );
}
