import type { addInstallationEvent, CustomerStatus, InstallationEvent } from '@core/api/customers';
import type { OutputOf } from '@core/api/endpoint';
import { currentValue } from '@core/meter/meter';
import { assertFitsMeter } from '@core/meter/usage';
import { dayOf, later } from '@core/period';
import { Refusal } from '@core/refusal';
import { claimId } from '../../requests';
import type { Tx } from '../../scope';
import { confirmedReadings, loadBooks, replacementsOf, type Books } from '../ledger/books';
import { findUnerasedCustomer, type StandingCustomer } from '../ledger/standings';
import { editCustomer } from './save-customers';

type NewEvent = OutputOf<typeof addInstallationEvent, 'body'>;

const STATUS_AFTER: Partial<Record<NewEvent['type'], CustomerStatus>> = {
  disconnect: 'disconnected',
  reconnect: 'active',
};

function assertReplaceable(tx: Tx, customer: StandingCustomer, books: Books, event: NewEvent): void {
  // Readings already billed were counted on the old meter, so the swap cannot be dated before them.
  const lastRead = confirmedReadings(books).at(-1)?.takenAt;
  const earliest = later(
    lastRead ? dayOf(lastRead, tx.utility.timezone) : '',
    replacementsOf(books).at(-1)?.date ?? '',
  );
  if (event.date < earliest) throw new Refusal('date_too_early', { field: 'date', earliest });

  assertFitsMeter(
    event.meterStartReading ?? 0,
    event.meterDigits ?? customer.meterDigits,
    'meterStartReading',
  );
  const previousValue = currentValue(customer.standing.meter);
  const finalReading = event.oldMeterFinalReading ?? previousValue;
  assertFitsMeter(finalReading, customer.meterDigits, 'oldMeterFinalReading');
  if (finalReading < previousValue) {
    throw new Refusal('final_below_last', { field: 'oldMeterFinalReading', previousValue });
  }
}

export async function addEvent(tx: Tx, customerId: string, event: NewEvent): Promise<InstallationEvent> {
  await claimId(tx, 'event', event, customerId);
  const customer = await findUnerasedCustomer(tx, customerId);
  if (event.date > tx.today) throw new Refusal('date_in_future', { field: 'date' });
  const books = await loadBooks(tx, customerId);
  const isReplacement = event.type === 'meter_replace';
  if (isReplacement) assertReplaceable(tx, customer, books, event);

  const row = await tx.db
    .insertInto('events')
    .values({
      id: event.id,
      customerId,
      seq: books.events.length + 1,
      type: event.type,
      date: event.date,
      meterStartReading: event.meterStartReading ?? (isReplacement ? 0 : null),
      oldMeterFinalReading: isReplacement ? (event.oldMeterFinalReading ?? null) : null,
      oldMeterDigits: customer.meterDigits,
      note: event.note ?? '',
      createdBy: tx.user?.id ?? null,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { meterNo, meterDigits } = event;
  await editCustomer(
    tx,
    customerId,
    isReplacement ? { meterNo, meterDigits } : { status: STATUS_AFTER[event.type] },
  );
  return row;
}
