import { type ReactElement, useState } from 'react';

import { ActionMenu, type ActionName } from '@/components/actions/ActionMenu';
import { VoidSheet, WaiveSheet } from '@/components/actions/BillSheets';
import { CorrectSheet } from '@/components/actions/CorrectSheet';
import { RepriceSheet } from '@/components/actions/RepriceSheet';
import { useCustomerHistory } from '@/hooks/useCustomerHistory';

import type { BillDetail } from './bill-detail';

/** What a manager can do to this bill as it stands now. */
export function BillActions({ bill }: { bill: BillDetail }): ReactElement {
  const { customer, reading, status } = bill;
  const [open, setOpen] = useState<ActionName | null>(null);
  const correctableId = useCustomerHistory(customer.id).data?.correctableReadingId;
  const onClose = (): void => setOpen(null);
  return (
    <>
      <ActionMenu
        offered={{
          correct: reading !== null && reading.id === correctableId,
          waive: bill.penaltyAmount > 0 && !bill.isPenaltyWaived,
          reprice: status === 'issued' || status === 'partially_paid',
          void: bill.basis === 'not_read' && status !== 'void',
        }}
        onChoose={(name) => setOpen(name)}
      />
      {open === 'correct' && reading && (
        <CorrectSheet reading={reading} meterDigits={customer.meterDigits} onClose={onClose} />
      )}
      {open === 'waive' && <WaiveSheet bill={bill} onClose={onClose} />}
      {open === 'reprice' && <RepriceSheet period={bill.period} customerId={customer.id} onClose={onClose} />}
      {open === 'void' && <VoidSheet bill={bill} onClose={onClose} />}
    </>
  );
}
