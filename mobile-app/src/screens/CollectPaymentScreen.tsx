import type { RoundCustomer } from '@core/api/round';
import type { Period } from '@core/period';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectForm } from '@/components/round/CollectForm';
import { NextCustomer } from '@/components/round/NextCustomer';
import { VisitScreen, WithCustomer } from '@/components/round/VisitScreen';
import { WaitingItems } from '@/components/round/WaitingItems';
import { EmptyState } from '@/components/ui';
import { useHeld } from '@/hooks/useHeld';
import { newId } from '@/lib/id';
import { currentRound, visitTo } from '@/services/round/device';
import { draftCash } from '@/services/round/drafts';

type CollectProps = {
  customer: RoundCustomer;
  /** The month being read, when the officer came from a meter. */
  round: Period | undefined;
};

function Collect({ customer: live, round }: CollectProps): ReactElement {
  const { t } = useTranslation();
  // Held still while a QR may be showing: a refresh that brings its payment must not close it before the receipt.
  const [qrisFor, setQrisFor] = useState<RoundCustomer | null>(null);
  const [customer, whileHeld] = useHeld(qrisFor ?? live);

  const openReceipt = (id: string, change = 0): void =>
    router.replace({
      pathname: '/receipts/[id]',
      params: { id, ...(round && { round }), ...(change > 0 && { change }) },
    });

  const takeCash = async (amount: number, change: number): Promise<void> => {
    const draft = draftCash(newId(), visitTo(customer), amount);
    await whileHeld(() => currentRound().saveCash(draft));
    openReceipt(draft.id, change);
  };

  if (customer.balance > 0) {
    return (
      <CollectForm
        customer={customer}
        method={qrisFor ? 'qris' : 'cash'}
        onMethod={(method) => setQrisFor(method === 'qris' ? customer : null)}
        onCash={takeCash}
        onQrisPaid={openReceipt}
      />
    );
  }
  return (
    <VisitScreen
      customer={customer}
      footer={round && <NextCustomer primary afterId={customer.id} period={round} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={t('round.collect.nothingOwed')}
        message={
          customer.balance < 0 ? t('round.collect.hasCredit', { amount: -customer.balance }) : undefined
        }
      />
      <WaitingItems customerId={customer.id} />
    </VisitScreen>
  );
}

export function CollectPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { customerId, round } = useLocalSearchParams<{ customerId: string; round?: string }>();
  return (
    <WithCustomer id={customerId} title={t('round.takePayment')}>
      {(customer) => <Collect key={customer.id} customer={customer} round={round} />}
    </WithCustomer>
  );
}
