import { settle, type Settled } from '@core/ledger/settle';
import { meterOf } from '@core/meter/meter';
import { tentativeUsage } from '@core/meter/usage';
import { closedReason, meterFor, type MeterStanding } from '@core/standing';
import type { Row } from '../../db/tables';
import type { Tx } from '../../scope';
import { logBillChange } from '../billing/log-bill-change';
import { isHeld, sightingOf } from '../readings/records';
import {
  confirmedReadings,
  ledgerOf,
  loadBooks,
  meterBeforeLatest,
  replacementsOf,
  type Books,
} from './books';
import { findAnyCustomer, saveAccounts, saveMeters, type StandingCustomer } from './standings';

const FIGURES = ['penaltyAmount', 'charge', 'arrearsAmount', 'total', 'remaining', 'status'] as const;

async function saveBillFigures(tx: Tx, bills: Row<'bills'>[], settled: Settled): Promise<void> {
  for (const bill of bills) {
    const figures = settled.bills.get(bill.id);
    if (!figures) continue;
    const penalties = JSON.stringify(figures.penalties);
    if (penalties === bill.penalties && FIGURES.every((name) => figures[name] === bill[name])) continue;
    await tx.db
      .updateTable('bills')
      .set({ ...figures, penalties })
      .where('id', '=', bill.id)
      .execute();
    if (figures.status !== 'void' && figures.penaltyAmount < bill.penaltyAmount) {
      await logBillChange(tx, bill, 'penalty_withdrawn', figures.charge);
    }
  }
}

/** Keeps the figures of waiting readings true when an earlier month is confirmed or corrected. */
async function refreshWaitingReadings(tx: Tx, customer: StandingCustomer, books: Books): Promise<void> {
  for (const reading of books.readings) {
    if (reading.state !== 'pending_review' || closedReason(customer, tx.utility, reading.period)) continue;
    const meter = meterFor(customer.standing, reading.period);
    const usage = tentativeUsage(meter, sightingOf(reading, tx.utility.timezone));
    if (usage.previousValue === reading.previousValue && usage.carriedM3 === reading.carriedM3) continue;
    await tx.db.updateTable('readings').set(usage).where('id', '=', reading.id).execute();
  }
}

/**
 * Works out afresh everything that follows from a customer's ledger and readings, and saves what differs.
 * It ends every change to one customer, so no action keeps a balance or a status of its own.
 */
export async function settleCustomer(tx: Tx, id: string): Promise<StandingCustomer> {
  const before = await findAnyCustomer(tx, id);
  const books = await loadBooks(tx, id);
  const settled = settle(ledgerOf(before.openingBalance, books));
  const { account } = settled;
  const state: MeterStanding = {
    meter: meterOf(before.initialReading, confirmedReadings(books), replacementsOf(books)),
    beforeHeldPhoto:
      account.fillable?.basis === 'held_photo' ? meterBeforeLatest(before.initialReading, books) : null,
    pending: books.readings
      .filter((reading) => reading.state === 'pending_review' && !isHeld(reading))
      .map((reading) => ({ id: reading.id, period: reading.period })),
  };
  const customer = { ...before, standing: { ...state, account } };

  await saveBillFigures(tx, books.bills, settled);
  await refreshWaitingReadings(tx, customer, books);
  await saveAccounts(tx, [{ id, account }]);
  await saveMeters(tx, [{ id, state }]);
  tx.balances.set(id, {
    before: tx.balances.get(id)?.before ?? before.standing.account.balance,
    after: account.balance,
  });
  return customer;
}
