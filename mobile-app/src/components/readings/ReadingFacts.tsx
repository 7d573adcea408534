import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, KeyValue, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { joinFacts } from '@/lib/join-facts';
import { staffName } from '@/lib/names';

import type { ReadingDetail } from './reading-detail';

type ReadingFactsProps = { reading: ReadingDetail; staff: Record<string, string> | undefined };

/** How the reading came about, and the earlier months to judge it by. */
export function ReadingFacts({ reading, staff }: ReadingFactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ocrValue, ocrConfidence, reviewedAt, recentUsage } = reading;
  const takenBy = staff && staffName(t, staff, reading.takenBy);
  return (
    <>
      <Card>
        <KeyValue label={t('readings.takenAt')} value={format.instant(reading.takenAt)} />
        {takenBy ? <KeyValue label={t('readings.takenBy')} value={takenBy} /> : null}
        <KeyValue label={t('readings.source')} value={t(`readings.sources.${reading.source}`)} />
        {ocrValue !== null && (
          <KeyValue
            label={t('readings.ocr')}
            value={t('readings.ocrResult', {
              value: ocrValue,
              percent: Math.floor((ocrConfidence ?? 0) * 100),
            })}
          />
        )}
        {reviewedAt !== null && (
          <KeyValue
            label={t('readings.reviewedBy')}
            value={joinFacts(staff && staffName(t, staff, reading.reviewedBy), format.instant(reviewedAt))}
          />
        )}
        {reading.note !== '' && (
          <Text tone="slate">
            {t('actions.note')}: {reading.note}
          </Text>
        )}
      </Card>
      {recentUsage.length > 0 && (
        <Section title={t('readings.recent')}>
          <Card>
            {recentUsage.map(({ period, usageM3 }) => (
              <KeyValue
                key={period}
                label={format.period(period)}
                value={t('common.m3', { value: usageM3 })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
