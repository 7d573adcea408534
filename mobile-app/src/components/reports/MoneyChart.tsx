import type { Report } from '@core/api/reports';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

const MoneyBars = lazy(() => import('./MoneyBars'));

const BARS_HEIGHT = 160;

export function MoneyChart({ report: { series, billed, received } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const isEmpty = series.every((point) => point.billed === 0 && point.received === 0);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Text variant="label" className="grow">
          {t(series.some(({ when }) => when.length > 7) ? 'reports.chart.day' : 'reports.chart.month')}
        </Text>
        <Key colour="bg-outline" label={t('reports.billed')} />
        <Key colour="bg-teal" label={t('reports.received')} />
      </View>
      {isEmpty ? (
        <Text tone="slate">{t('reports.nothing')}</Text>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('reports.chartLabel', { billed, received })}
          className="h-52 overflow-hidden"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Suspense>{width > 0 && <MoneyBars series={series} width={width} height={BARS_HEIGHT} />}</Suspense>
        </View>
      )}
    </Card>
  );
}

function Key({ colour, label }: { colour: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3 w-3 rounded-sm ${colour}`} />
      <Text variant="small" tone="slate">
        {label}
      </Text>
    </View>
  );
}
