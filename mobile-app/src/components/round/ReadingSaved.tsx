import type { RoundCustomer } from '@core/api/round';
import { formatRupiah } from '@core/money';
import { Refusal } from '@core/refusal';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadingFigures } from '@/components/readings/ReadingFigures';
import { Button, Card, IconDisc, Text } from '@/components/ui';
import { useHeld } from '@/hooks/useHeld';
import { useRoundState, useTerms } from '@/hooks/useRound';
import { codeText } from '@/lib/error-text';
import { openSection } from '@/lib/open-section';
import { entryOf, momentOfItem, outlookOrRefusal } from '@/services/round/drafts';
import { type Draft, periodOfItem, type ReadingItem } from '@/services/round/sync-item';
import { pendingIn } from '@/services/round/tasks';

import { AfterReading } from './AfterReading';
import { BillSending } from './BillSending';
import { SettleReading } from './SettleReading';

import { VisitScreen } from './VisitScreen';

const LOOKS = {
  billed: { as: Check, tone: 'good' },
  queued: { as: CloudUpload, tone: 'info' },
  pending: { as: Hourglass, tone: 'warning' },
  refused: { as: CircleX, tone: 'danger' },
} as const;

type ReadingSavedProps = {
  customer: RoundCustomer;
  /** The customer as they stood before the reading. */
  before: RoundCustomer;
  item: ReadingItem;
  onSettle: (draft: Draft<ReadingItem>) => Promise<void>;
  /** The photo, for settling an unsure reading. */
  children: ReactNode;
};

/** What became of a reading. It follows the queue, since a slow answer can still change that. */
export function ReadingSaved({
  customer: live,
  before,
  item,
  onSettle,
  children,
}: ReadingSavedProps): ReactElement {
  const { t } = useTranslation();
  const terms = useTerms();
  const [customer, whileHeld] = useHeld(live);
  const waiting = useRoundState((state) => state.waiting.find(({ id }) => id === item.id));
  const period = periodOfItem(item);
  const refusal = waiting?.refusal;
  const outcome = refusal
    ? 'refused'
    : pendingIn(customer, period)
      ? 'pending'
      : waiting
        ? 'queued'
        : 'billed';
  const canSettle = outcome === 'pending' && !item.confirms && item.reviewReasons.join() === 'low_confidence';
  const outlook = outlookOrRefusal({ customer: before, terms, moment: momentOfItem(item) }, entryOf(item));
  const reasons = item.reviewReasons.map((reason) => t(`readings.reasons.${reason}`));
  const details = {
    refused: [refusal && codeText(refusal.code, refusal.details)],
    pending: [...reasons, !canSettle && t('round.saved.pendingHint'), waiting && t('round.saved.queuedHint')],
    queued: [t('round.saved.queuedHint')],
    billed: [t('round.debts.bill', { period })],
  }[outcome];
  const isBilled = outcome === 'billed' || outcome === 'queued';

  return (
    <VisitScreen
      customer={customer}
      footer={<AfterReading customer={customer} period={period} isQuiet={canSettle} />}
    >
      <Card>
        <View className={`items-center gap-2 ${canSettle ? '' : 'py-3'}`}>
          <IconDisc large={!canSettle} {...LOOKS[outcome]} />
          <Text role="heading" aria-level={2} variant="amount">
            {t(outcome === 'refused' ? 'round.refused' : `round.saved.${outcome}`)}
          </Text>
          <Text tone="slate" className="text-center">
            {details.filter(Boolean).join(' ')}
          </Text>
          {outcome === 'billed' && <BillSending customerId={customer.id} period={period} />}
        </View>
        {!(outlook instanceof Refusal) && !canSettle && (
          <ReadingFigures
            reading={{
              ...outlook.usage,
              value: item.payload.value,
              rollover: item.payload.rollover ?? false,
              usageM3: item.payload.askManager ? null : outlook.usage.usageM3,
            }}
          />
        )}
        {isBilled && (
          <View className="items-center py-2">
            <Text variant="label" tone="slate">
              {t(customer.balance < 0 ? 'round.credit' : 'round.toPay')}
            </Text>
            <Text variant="figure">{formatRupiah(Math.abs(customer.balance))}</Text>
          </View>
        )}
        {refusal && (
          <Button variant="secondary" label={t('round.saved.toQueue')} onPress={() => openSection('/sync')} />
        )}
      </Card>
      {canSettle && (
        <SettleReading
          customer={customer}
          pending={item}
          onSave={(draft) => whileHeld(() => onSettle(draft))}
        >
          {children}
        </SettleReading>
      )}
    </VisitScreen>
  );
}
