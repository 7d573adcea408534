import type { Ledger } from '@core/ledger/settle';
import { meterOf, type Meter, type Replacement } from '@core/meter/meter';
import type { Row } from '../../db/tables';
import type { View } from '../../scope';
import { toLedgerBill } from '../billing/records';

/** Every row about one customer's money and meter, each list oldest first. */
export interface Books {
  bills: Row<'bills'>[];
  payments: Row<'payments'>[];
  entries: Row<'entries'>[];
  readings: Row<'readings'>[];
  events: Row<'events'>[];
}

export async function loadBooks({ db }: View, customerId: string): Promise<Books> {
  const mine = ['customerId', '=', customerId] as const;
  return {
    bills: await db
      .selectFrom('bills')
      .selectAll()
      .where(...mine)
      .orderBy('period')
      .execute(),
    payments: await db
      .selectFrom('payments')
      .selectAll()
      .where(...mine)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    entries: await db
      .selectFrom('entries')
      .selectAll()
      .where(...mine)
      .orderBy('seq')
      .execute(),
    readings: await db
      .selectFrom('readings')
      .selectAll()
      .where(...mine)
      .orderBy('period')
      .orderBy('takenAt')
      .execute(),
    events: await db
      .selectFrom('events')
      .selectAll()
      .where(...mine)
      .orderBy('seq')
      .execute(),
  };
}

/** Only payments that succeeded have a place in the ledger. */
export function ledgerOf(openingBalance: number, { bills, payments, entries }: Books): Ledger {
  return {
    openingBalance,
    bills: bills.map(toLedgerBill),
    payments: payments.flatMap(({ id, seq, amount, paidOn }) =>
      seq && paidOn ? [{ id, seq, amount, paidOn }] : [],
    ),
    entries,
  };
}

export function confirmedReadings(books: Books): Row<'readings'>[] {
  return books.readings.filter((reading) => reading.state === 'confirmed');
}

export function replacementsOf(books: Books): Replacement[] {
  return books.events
    .filter((event) => event.type === 'meter_replace')
    .map(({ id, date, createdAt, meterStartReading, oldMeterFinalReading, oldMeterDigits }) => ({
      id,
      date,
      recordedAt: createdAt,
      startReading: meterStartReading ?? 0,
      oldMeterFinalReading,
      oldMeterDigits,
    }));
}

/** The meter as it stood before its newest confirmed reading. */
export function meterBeforeLatest(initialReading: number, books: Books): Meter {
  return meterOf(initialReading, confirmedReadings(books).slice(0, -1), replacementsOf(books));
}

/** The newest confirmed reading can be corrected until its bill is paid. */
export function correctable(books: Books): { reading: Row<'readings'>; bill: Row<'bills'> } | null {
  const reading = confirmedReadings(books).at(-1);
  const bill = books.bills.find(({ readingId }) => readingId === reading?.id);
  return reading && bill && bill.status !== 'paid' ? { reading, bill } : null;
}
