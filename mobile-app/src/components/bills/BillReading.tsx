import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingFigures } from '@/components/readings/ReadingFigures';
import { Button, Card, Notice, Photo, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import type { BillDetail } from './bill-detail';

/** The reading that a bill was made from, or why it has none. */
export function BillReading({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { reading, basis, coversFrom, period, customer } = bill;
  return (
    <Section title={t('readings.one')}>
      <Card>
        {basis !== 'read' && <Notice tone="warning" message={t(`bills.basis.${basis}`)} />}
        {reading && (
          <>
            <ReadingFigures reading={reading} />
            <Notice
              message={
                coversFrom < period ? t('bills.covers', { months: format.periods(coversFrom, period) }) : null
              }
            />
            <Photo photoKey={reading.photoKey} />
          </>
        )}
        {basis !== 'read' && !customer.erasedAt && (
          <Button
            variant="secondary"
            icon={Camera}
            label={t('customers.readMeter')}
            onPress={() => router.navigate(`/read/${customer.id}`)}
          />
        )}
      </Card>
    </Section>
  );
}
