import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-ground">
      <EmptyState title={t('common.notFound')}>
        <Button label={t('common.toDashboard')} onPress={() => router.replace('/')} />
      </EmptyState>
    </View>
  );
}
