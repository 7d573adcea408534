import { period as periodSchema } from '@core/api/fields';
import { getSlips } from '@core/api/messages';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlipSheets } from '@/components/channels/SlipSheets';
import { EmptyState, QueryView, Screen, Text, usePageColumn } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';

function Slips({ period }: { period: string }): ReactElement {
  const { t } = useTranslation();
  const column = usePageColumn();
  const query = useApiQuery(getSlips, { query: { period } });
  return (
    <View className={`${column} flex-1 gap-3 pb-4`}>
      <QueryView query={query}>
        {({ count, page }) =>
          count === 0 ? (
            <EmptyState
              icon={Printer}
              title={t('channels.slips.none')}
              message={t('channels.slips.noneHint')}
            />
          ) : (
            <>
              <Text tone="slate">{t('channels.slips.hint')}</Text>
              <SlipSheets page={page} period={period} printLabel={t('channels.slips.print', { count })} />
            </>
          )
        }
      </QueryView>
    </View>
  );
}

/** A month's unsent bills, to print and hand round. */
export function SlipsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period } = useLocalSearchParams<{ period: string }>();
  return (
    <Screen
      title={t('channels.slips.title')}
      subtitle={periodSchema.safeParse(period).success ? format.period(period) : undefined}
      parent={`/runs/${period}`}
      scroll={false}
    >
      <Slips period={period} />
    </Screen>
  );
}
