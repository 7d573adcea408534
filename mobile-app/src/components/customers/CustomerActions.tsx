import { EventType } from '@core/api/customers';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionMenu, type ActionName } from '@/components/actions/ActionMenu';
import { CorrectSheet } from '@/components/actions/CorrectSheet';
import { EventSheet } from '@/components/actions/EventSheet';
import { AdjustSheet, PaperCashSheet, RefundSheet, ReverseSheet } from '@/components/actions/MoneySheets';
import type { CustomerHistory } from '@/hooks/useCustomerHistory';

/** What a manager can do to this customer as they stand now. */
export function CustomerActions({ history }: { history: CustomerHistory }): ReactElement {
  const { customer, readings, payments, events, correctableReadingId, meterValue } = history;
  const [open, setOpen] = useState<ActionName | null>(null);
  const correctable = readings.find(({ id }) => id === correctableReadingId);
  const reversible = payments.filter(({ method, reversedAt }) => method === 'cash' && reversedAt === null);
  const isKept = customer.erasedAt === null;
  const eventType = EventType.safeParse(open).data;
  const sheet = { customer, onClose: () => setOpen(null) };
  return (
    <>
      <ActionMenu
        offered={{
          edit: isKept,
          correct: isKept && correctable !== undefined,
          refund: customer.balance < 0,
          paperCash: customer.balance > 0,
          adjust: true,
          reverse: reversible.length > 0,
          meter_replace: isKept,
          disconnect: isKept && customer.status !== 'disconnected',
          reconnect: isKept && customer.status !== 'active',
          install: isKept && !events.some(({ type }) => type === 'install'),
        }}
        onChoose={(name) =>
          name === 'edit' ? router.navigate(`/customers/${customer.id}/edit`) : setOpen(name)
        }
      />
      {open === 'correct' && correctable && (
        <CorrectSheet reading={correctable} meterDigits={customer.meterDigits} onClose={sheet.onClose} />
      )}
      {open === 'refund' && <RefundSheet {...sheet} />}
      {open === 'paperCash' && <PaperCashSheet {...sheet} />}
      {open === 'adjust' && <AdjustSheet {...sheet} />}
      {open === 'reverse' && <ReverseSheet payments={reversible} onClose={sheet.onClose} />}
      {eventType && <EventSheet type={eventType} meterValue={meterValue} {...sheet} />}
    </>
  );
}
