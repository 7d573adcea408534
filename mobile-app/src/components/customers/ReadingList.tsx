import type { Reading } from '@core/api/readings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingBadge } from '@/components/readings/ReadingBadge';
import { ListRow, Photo, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { FoldedRows } from './FoldedRows';

export function ReadingList({ readings }: { readings: Reading[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('customers.readings.title')} testID="readings">
      <FoldedRows
        items={readings}
        first={3}
        empty={t('customers.readings.none')}
        renderItem={({ id, period, previousValue, value, usageM3, state, photoKey }) => (
          <ListRow
            key={id}
            leading={<Photo thumbnail photoKey={photoKey} />}
            title={format.period(period)}
            subtitle={t('readings.span', { from: previousValue, to: value })}
            trailing={
              state === 'confirmed' && <Text variant="strong">{t('common.m3', { value: usageM3 })}</Text>
            }
            onPress={() => router.navigate(`/readings/${id}`)}
          >
            {state !== 'confirmed' && <ReadingBadge state={state} />}
          </ListRow>
        )}
      />
    </Section>
  );
}
