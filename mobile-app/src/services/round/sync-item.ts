import { Debt, takeCash } from '@core/api/payments';
import { createReading } from '@core/api/readings';
import { REVIEW_REASONS } from '@core/meter/review';
import { type Period, periodOf } from '@core/period';
import { z } from 'zod';

/** Raise this only together with a way to read the earlier form: phones update with items still waiting. */
export const ITEM_VERSION = 1;

const Envelope = z.object({
  version: z.literal(ITEM_VERSION),
  id: z.string(),
  utilityId: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  order: z.int(),
  /** The utility's day on which it was saved. */
  day: z.string(),
  attempts: z.int(),
  refusal: z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) }).nullable(),
  /** The server has it. It stays, unseen, until the phone's copy of the round counts it too. */
  isSent: z.boolean(),
});

const ReadingItem = Envelope.extend({
  kind: z.literal('reading'),
  payload: createReading.body.omit({ id: true, onBehalfOf: true }),
  /** The pending reading that these typed digits confirm, in place of making a new one. */
  confirms: z.string().nullable(),
  hasPhoto: z.boolean(),
  /** The phone's own judgement until it is sent, and then the server's. With none, it makes a bill. */
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
});
export type ReadingItem = z.infer<typeof ReadingItem>;

const CashItem = Envelope.extend({
  kind: z.literal('payment'),
  payload: takeCash.body.pick({ customerId: true, amount: true, method: true, paidAt: true }),
  /** What the receipt said. */
  covered: z.array(Debt),
  balanceAfter: z.int(),
});
export type CashItem = z.infer<typeof CashItem>;

/** An item names its customer only by id, so cash can stay queued after the customer is erased. */
export const SyncItem = z.discriminatedUnion('kind', [ReadingItem, CashItem]);
export type SyncItem = z.infer<typeof SyncItem>;

/** What a screen supplies. The queue adds the rest. */
export type Draft<Item extends SyncItem> = Omit<Item, Exclude<keyof z.infer<typeof Envelope>, 'id' | 'day'>>;

export function periodOfItem({ payload, day }: Pick<ReadingItem, 'payload' | 'day'>): Period {
  return payload.period ?? periodOf(day);
}

/** Starts the name of each of a customer's photos, so that erasing them needs no item. */
export function photoPrefix(customerId: string): string {
  return `photo-${customerId}-`;
}

export function photoName({ id, payload }: Pick<SyncItem, 'id' | 'payload'>): string {
  return `${photoPrefix(payload.customerId)}${id}.jpg`;
}
