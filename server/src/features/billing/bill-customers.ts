import type { Account } from '@core/ledger/account';
import { billDrafter } from '@core/ledger/draft-bills';
import type { Period } from '@core/period';
import { v7 as newId } from 'uuid';
import { found } from '../../http/errors';
import type { Tx } from '../../scope';
import { saveAccounts } from '../ledger/standings';
import { enqueueMessages, sendStatusFor, type Outgoing, type Recipient } from '../messages/enqueue';
import { isHeld } from '../readings/records';
import { releaseHeldPhoto } from '../readings/release-held-photo';
import { pricesByTariff } from '../tariffs/records';
import { issueBills, type Issue } from './issue-bills';

/** The active customers whose ids lie from `first` to `last`. */
export interface Span {
  first: string;
  last: string;
}

async function releaseHeldPhotos(tx: Tx, period: Period, { first, last }: Span): Promise<void> {
  const waiting = await tx.db
    .selectFrom('readings')
    .innerJoin('customers', 'customers.id', 'readings.customerId')
    .selectAll('readings')
    .where('state', '=', 'pending_review')
    .where('period', '=', period)
    .where('status', '=', 'active')
    .where((eb) => eb.between('customerId', first, last))
    .execute();
  for (const reading of waiting.filter(isHeld)) await releaseHeldPhoto(tx, reading);
}

/** Sends the month's bill once more to those who had it already and still owe. */
async function remind(tx: Tx, period: Period, owing: Map<string, Recipient>): Promise<void> {
  if (owing.size === 0) return;
  const bills = await tx.db
    .updateTable('bills')
    .set({ sendStatus: 'queued' })
    .where('customerId', 'in', [...owing.keys()])
    .where('period', '=', period)
    .where('status', '!=', 'void')
    .where('sendStatus', '!=', 'queued')
    .returning(['id', 'customerId'])
    .execute();
  await enqueueMessages(
    tx,
    bills.map(({ id, customerId }): Outgoing => ({
      kind: 'bill',
      to: found(owing.get(customerId)),
      billId: id,
    })),
  );
}

/** The run's work for some customers: the bills still missing, then a message to each who owes. */
export async function billCustomers(tx: Tx, period: Period, span: Span): Promise<void> {
  await releaseHeldPhotos(tx, period, span);
  const tariffs = await pricesByTariff(tx);
  const customers = await tx.db
    .selectFrom('customers')
    .innerJoin('standings', 'standings.customerId', 'customers.id')
    .select(['id', 'whatsapp', 'optedOutAt', 'tariffId', 'activeSince', 'account'])
    .where('status', '=', 'active')
    .where((eb) => eb.between('id', span.first, span.last))
    // PostgreSQL does not carry a range across a join, and would read every standing for each chunk.
    .where((eb) => eb.between('customerId', span.first, span.last))
    .execute();

  const draft = billDrafter(tx.utility, tx.today, () => newId());
  const issues: (Issue & { id: string; account: Account })[] = [];
  const owing = new Map<string, Recipient>();
  for (const customer of customers) {
    const { id, activeSince, tariffId } = customer;
    const { bills, account } = draft(
      {
        status: 'active',
        activeSince,
        tariff: found(tariffs.get(tariffId)),
        account: JSON.parse(customer.account) as Account,
      },
      { period, basis: 'not_read', usageM3: 0 },
    );
    const owes = account.balance > 0;
    if (bills.length > 0)
      issues.push({ id, account, to: customer, bills, readingId: null, shouldSend: owes });
    else if (owes && sendStatusFor(tx, customer) === 'queued') owing.set(id, customer);
  }
  await issueBills(tx, issues);
  await saveAccounts(tx, issues);
  await remind(tx, period, owing);
}
