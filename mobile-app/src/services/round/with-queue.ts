import type { Utility } from '@core/api/accounts';
import type { RoundCustomer } from '@core/api/round';

import { afterCredit } from '@core/ledger/account';
import { receiptNumber } from '@core/receipt-number';
import { Refusal } from '@core/refusal';
import type { Standing } from '@core/standing';
import { shallow } from 'zustand/vanilla/shallow';

import type { Copy } from './copy';
import { entryOf, momentOfItem, outlookOrRefusal } from './drafts';
import { periodOfItem, type ReadingItem, type SyncItem } from './sync-item';

function afterReading(customer: RoundCustomer, utility: Utility, item: ReadingItem): Standing {
  const { standing } = customer;
  const period = periodOfItem(item);
  if (item.refusal || standing.pending.some(({ id }) => id === item.id)) return standing;
  if (item.reviewReasons.length > 0) {
    const others = standing.pending.filter((reading) => reading.period !== period);
    return { ...standing, pending: [...others, { id: item.confirms ?? item.id, period }] };
  }
  const outlook = outlookOrRefusal({ customer, terms: utility, moment: momentOfItem(item) }, entryOf(item));
  // A refusal means either that the copy counts it already, or that the server is going to refuse it.
  return outlook instanceof Refusal ? standing : outlook.bill.standing;
}

function afterItem(customer: RoundCustomer, utility: Utility, item: SyncItem): RoundCustomer {
  let { standing } = customer;
  if (item.kind === 'reading') standing = afterReading(customer, utility, item);
  else if (!customer.receipts.includes(receiptNumber(item.id))) {
    standing = { ...standing, account: afterCredit(standing.account, item.payload.amount, item.day) };
  }
  return { ...customer, standing, balance: standing.account.balance };
}

/** The copy with the queue counted, and what that was worked out from. */
export type Counted = {
  entries: Copy['customers'];
  terms: string;
  queued: Map<string, SyncItem[]>;
  customers: ReadonlyMap<string, RoundCustomer>;
};

/** With no signal, every try to send changes an item's `attempts`, and that moves no balance. */
function countsAlike(first: SyncItem, second: SyncItem | undefined): boolean {
  return first === second || shallow<unknown>({ ...first, attempts: 0 }, { ...second, attempts: 0 });
}

function isSameList(first: SyncItem[] = [], second: SyncItem[] = []): boolean {
  return first.length === second.length && first.every((item, place) => countsAlike(item, second[place]));
}

/** Where each customer stands once the queue is counted. Only those who differ from `last` are worked out again. */
export function withQueue(copy: Copy, items: readonly SyncItem[], last: Counted | null): Counted {
  const { customers: entries, tariffs, utility } = copy;
  const terms = JSON.stringify([tariffs, utility]);
  const queued = new Map<string, SyncItem[]>();
  for (const item of items) {
    const { customerId } = item.payload;
    queued.set(customerId, [...(queued.get(customerId) ?? []), item]);
  }

  const known = last?.terms === terms ? last : null;
  const suspects =
    known?.entries === entries
      ? [...queued.keys(), ...known.queued.keys()]
      : [...entries.keys(), ...(known?.entries.keys() ?? [])];
  const changed = new Set(
    suspects.filter(
      (id) =>
        known?.entries.get(id) !== entries.get(id) || !isSameList(known?.queued.get(id), queued.get(id)),
    ),
  );
  if (known && changed.size === 0) return { ...known, entries, queued };

  const customers = new Map(known?.customers);
  for (const id of changed) {
    const entry = entries.get(id);
    const tariff = tariffs.find((candidate) => candidate.id === entry?.tariffId);
    const own = queued.get(id) ?? [];
    if (entry && tariff)
      customers.set(
        id,
        own.reduce((before, item) => afterItem(before, utility, item), { ...entry, tariff }),
      );
    else customers.delete(id);
  }
  return { entries, terms, queued, customers };
}
