import { type Bill, voidBill } from '@core/api/bills';
import { adjustBalance } from '@core/api/payments';
import type { ReactElement } from 'react';

import { useLedgerAction } from '@/hooks/useLedgerAction';
import { newId } from '@/lib/id';

import { ActionSheet, ReasonField } from './ActionSheet';

type SheetProps = { bill: Bill; onClose: () => void };

export function WaiveSheet({ bill, onClose }: SheetProps): ReactElement {
  const action = useLedgerAction({
    endpoint: adjustBalance,
    params: { id: bill.customerId },
    initial: { id: newId(), billId: bill.id, amount: -bill.penaltyAmount, reason: '' },
    onDone: onClose,
  });
  return (
    <ActionSheet name="waive" action={action} onClose={onClose}>
      <ReasonField {...action.form.field('reason')} />
    </ActionSheet>
  );
}

export function VoidSheet({ bill, onClose }: SheetProps): ReactElement {
  const action = useLedgerAction({
    endpoint: voidBill,
    params: { id: bill.id },
    initial: { reason: '' },
    onDone: onClose,
  });
  return (
    <ActionSheet danger name="void" action={action} onClose={onClose}>
      <ReasonField {...action.form.field('reason')} />
    </ActionSheet>
  );
}
