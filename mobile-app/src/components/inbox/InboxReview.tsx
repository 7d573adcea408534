import { rejectInboxItem } from '@core/api/inbox';
import { formatWhole } from '@core/money';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmDialog, KeyValue, Notice, Section, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { mutate } from '@/services/queries';

import { AcceptPhoto } from './AcceptPhoto';
import { type InboxItem, isOpen } from './inbox-item';
import { InboxBadge } from './InboxBadge';
import { MatchCustomer } from './MatchCustomer';

function whyItWaits(t: TFunction, { reason, reading }: InboxItem): string | null {
  if (reason !== 'review' && reason !== 'held') return reason && t(`channels.inbox.reasons.${reason}`);
  return (reading?.reviewReasons ?? []).map((each) => t(`readings.reasons.${each}`)).join(' ');
}

/** A photo's state and figures, with all that the manager can do about it. */
export function InboxReview({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [dialog, setDialog] = useState<'match' | 'reject' | null>(null);
  const close = (): void => setDialog(null);
  const { id, customerId, reading, ocrValue, ocrConfidence, meterNo } = item;
  const canAccept = isOpen(item) && customerId !== null;
  const ocr =
    ocrValue === null
      ? t('channels.inbox.notRead')
      : t('readings.ocrResult', {
          value: formatWhole(ocrValue),
          percent: Math.floor((ocrConfidence ?? 0) * 100),
        });

  return (
    <>
      <Card>
        <InboxBadge item={item} />
        <Notice
          tone={item.state === 'new' || item.state === 'matched' ? 'warning' : 'info'}
          message={whyItWaits(t, item)}
        />
        <KeyValue
          label={t('channels.inbox.from')}
          value={item.fromNumber ?? t('channels.inbox.hiddenNumber')}
        />
        <KeyValue label={t('readings.ocr')} value={ocr} />
        {meterNo ? <KeyValue label={t('channels.inbox.meterNo')} value={meterNo} /> : null}
        {reading && <KeyValue label={t('channels.inbox.forPeriod')} value={format.period(reading.period)} />}
        {canAccept && <AcceptPhoto key={customerId} item={item} />}
        {reading && !isOpen(item) && (
          <Button
            variant="secondary"
            label={t('channels.inbox.openReading')}
            onPress={() => router.push(`/readings/${reading.id}`)}
          />
        )}
      </Card>
      {item.state === 'new' && (
        <Section title={t('channels.inbox.whose')}>
          <MatchCustomer item={item} />
        </Section>
      )}
      {canAccept && (
        <Button variant="secondary" label={t('channels.inbox.rematch')} onPress={() => setDialog('match')} />
      )}
      {isOpen(item) && (
        <Button variant="caution" label={t('channels.inbox.reject')} onPress={() => setDialog('reject')} />
      )}
      {dialog === 'match' && (
        <Sheet title={t('channels.inbox.whose')} onClose={close}>
          <MatchCustomer item={item} onMatched={close} />
        </Sheet>
      )}
      {dialog === 'reject' && (
        <ConfirmDialog
          danger
          title={t('channels.inbox.reject')}
          message={t('channels.inbox.rejectMessage')}
          confirmLabel={t('channels.inbox.reject')}
          onConfirm={() => mutate(rejectInboxItem, { params: { id } })}
          onClose={close}
        />
      )}
    </>
  );
}
