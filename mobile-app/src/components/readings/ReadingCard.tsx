import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectSheet } from '@/components/actions/CorrectSheet';
import { Button, Card, Notice } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

import type { ReadingDetail } from './reading-detail';
import { ReadingBadge } from './ReadingBadge';
import { ReadingFigures } from './ReadingFigures';
import { ReviewForm } from './ReviewForm';

/** A reading's figures, with whatever this user can do about them. */
export function ReadingCard({
  reading,
  isCorrectable,
}: {
  reading: ReadingDetail;
  isCorrectable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isManager } = useSession();
  const [correcting, setCorrecting] = useState(false);
  const { state, reviewReasons, billId, value, previousValue, rollover } = reading;
  const isPending = state === 'pending_review';
  const canSettle = isManager || reviewReasons.every((reason) => reason === 'low_confidence');
  const hasUsage = value >= previousValue || rollover;
  return (
    <Card>
      <ReadingBadge state={state} />
      {isPending && (
        <Notice
          tone="warning"
          message={reviewReasons.map((reason) => t(`readings.reasons.${reason}`)).join(' ')}
        />
      )}
      {isPending && canSettle ? (
        <ReviewForm reading={reading} />
      ) : (
        <ReadingFigures reading={{ ...reading, usageM3: hasUsage ? reading.usageM3 : null }} />
      )}
      {isPending && !canSettle && <Notice message={t('readings.review.forManager')} />}
      {billId !== null && (
        <Button label={t('readings.openBill')} onPress={() => router.navigate(`/bills/${billId}`)} />
      )}
      {isManager && isCorrectable && (
        <Button variant="secondary" label={t('actions.correct.title')} onPress={() => setCorrecting(true)} />
      )}
      {correcting && (
        <CorrectSheet
          reading={reading}
          meterDigits={reading.customer.meterDigits}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Card>
  );
}
