import { getReading } from '@core/api/readings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/customers/CustomerLink';
import { ReadingCard } from '@/components/readings/ReadingCard';
import { ReadingFacts } from '@/components/readings/ReadingFacts';
import { Columns, Photo, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCustomerHistory } from '@/hooks/useCustomerHistory';
import { useFormat } from '@/hooks/useFormat';

/** One reading with its photo beside the figures. A pending one is reviewed here. */
export function ReadingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getReading, { params: { id } });
  const history = useCustomerHistory(query.data?.customerId).data;
  return (
    <Screen
      title={t('readings.one')}
      subtitle={query.data && format.period(query.data.period)}
      parent={query.data && `/customers/${query.data.customerId}`}
    >
      <QueryView query={query}>
        {(reading) => (
          <Columns
            first={
              <>
                <CustomerLink customer={reading.customer} />
                <Photo photoKey={reading.photoKey} found={reading.photo} />
              </>
            }
            second={
              <>
                <ReadingCard reading={reading} isCorrectable={history?.correctableReadingId === id} />
                <ReadingFacts reading={reading} staff={history?.staff} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
