import type { Utility } from '@core/api/accounts';
import type { RoundCustomer, RoundEntry } from '@core/api/round';
import type { Tariff } from '@core/api/tariffs';
import { afterCredit } from '@core/ledger/account';
import { receiptNumber } from '@core/receipt-number';
import { Refusal } from '@core/refusal';
import type { Standing } from '@core/standing';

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

type Worked = { terms: string; items: SyncItem[]; customer: RoundCustomer };
const worked = new WeakMap<RoundEntry, Worked>();

/** Where each customer stands once the queue is counted. One who has not changed stays the same object. */
export function withQueue(copy: Copy, items: readonly SyncItem[]): Map<string, RoundCustomer> {
  const tariffs = new Map<string, Tariff>(copy.tariffs.map((tariff) => [tariff.id, tariff]));
  const terms = JSON.stringify([copy.tariffs, copy.utility]);
  const queued = new Map<string, SyncItem[]>();
  for (const item of items)
    queued.set(item.payload.customerId, [...(queued.get(item.payload.customerId) ?? []), item]);

  const customers = new Map<string, RoundCustomer>();
  for (const entry of copy.customers.values()) {
    const own = queued.get(entry.id) ?? [];
    const tariff = tariffs.get(entry.tariffId);
    if (!tariff) continue;
    let last = worked.get(entry);
    if (
      last?.terms !== terms ||
      last.items.length !== own.length ||
      last.items.some((item, at) => item !== own[at])
    ) {
      const customer = own.reduce((before, item) => afterItem(before, copy.utility, item), {
        ...entry,
        tariff,
      });
      last = { terms, items: own, customer };
      worked.set(entry, last);
    }
    customers.set(entry.id, last.customer);
  }
  return customers;
}
