import { getMyCash } from '@core/api/reports';
import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FigureStrip, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

/** What an officer has to hand in. It never blocks the Dashboard, which must work with no signal. */
export function MyCashCard(): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useApiQuery(getMyCash, {});
  return (
    <Card testID="my-cash">
      <Text variant="label" tone="slate">
        {t('reports.myCash.title')}
      </Text>
      <FigureStrip
        figures={(['today', 'thisMonth'] as const).map((when) => ({
          label: t(`reports.myCash.${when}`),
          value: data ? formatRupiah(data[when].amount) : '–',
        }))}
      />
      {error ? (
        <Text variant="small" tone="amber">
          {t(data ? 'common.notRefreshed' : 'reports.myCash.offline')}
        </Text>
      ) : null}
    </Card>
  );
}
