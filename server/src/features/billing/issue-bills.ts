import type { DraftBill } from '@core/ledger/draft-bills';
import type { Prices } from '@core/tariff';
import type { NewRow, Tx } from '../../scope';
import { enqueueMessages, sendStatusFor, type Outgoing, type Recipient } from '../messages/enqueue';

export interface Issue {
  to: Recipient;
  /** Oldest first. Only the last has the reading and is sent: it shows the others as earlier debt. */
  bills: DraftBill[];
  readingId: string | null;
  shouldSend: boolean;
}

/** Saves drafted bills and their messages, for one reading or for a whole chunk of the run. */
export async function issueBills(tx: Tx, issues: readonly Issue[]): Promise<void> {
  const rows: NewRow<'bills'>[] = [];
  const messages: Outgoing[] = [];
  const tariffTexts = new Map<Prices, string>();
  for (const { to, bills, readingId, shouldSend } of issues) {
    for (const [index, { facts, figures }] of bills.entries()) {
      const isLast = index === bills.length - 1;
      const tariff = tariffTexts.get(facts.tariff) ?? JSON.stringify(facts.tariff);
      tariffTexts.set(facts.tariff, tariff);
      rows.push({
        id: facts.id,
        customerId: to.id,
        seq: facts.seq,
        period: facts.period,
        coversFrom: facts.coversFrom,
        basis: facts.basis,
        readingId: isLast ? readingId : null,
        tariff,
        usageM3: facts.usageM3,
        usageAmount: facts.usageAmount,
        adminFee: facts.adminFee,
        penalties: JSON.stringify(facts.penalties),
        dueDate: facts.dueDate,
        sendStatus: isLast && shouldSend ? sendStatusFor(tx, to) : 'not_sent',
        issuedOn: tx.today,
        issuedAt: tx.now,
        ...figures,
      });
      if (isLast && shouldSend) messages.push({ kind: 'bill', to, billId: facts.id });
    }
  }
  await tx.insertMany('bills', rows);
  await enqueueMessages(tx, messages);
}
