import { z } from 'zod';
import type { Standing } from '../standing';
import { Utility } from './accounts';
import { Customer } from './customers';
import { endpoint } from './endpoint';
import { id } from './fields';
import { Debt } from './payments';
import { Prices, Tariff } from './tariffs';

const Meter = z.object({
  value: z.int(),
  meterId: z.string().nullable(),
  fittedOn: z.string().nullable(),
  replacements: z.array(
    z.object({
      id: z.string(),
      date: z.string(),
      recordedAt: z.string(),
      startReading: z.int(),
      oldMeterFinalReading: z.int().nullable(),
      oldMeterDigits: z.int(),
    }),
  ),
  recent: z.array(z.object({ period: z.string(), usageM3: z.int() })),
});

const Account = z.object({
  balance: z.int(),
  debts: z.array(Debt),
  cover: z.int(),
  unmet: z.array(z.object({ period: z.string(), dueDate: z.string(), short: z.int() })),
  seq: z.int(),
  billedThrough: z.string().nullable(),
  fillable: z
    .object({
      id: z.string(),
      period: z.string(),
      coversFrom: z.string(),
      basis: z.enum(['read', 'not_read', 'held_photo']),
      tariff: Prices,
      usageAmount: z.int(),
    })
    .nullable(),
  lastPeriod: z.string().nullable(),
});

const standing: z.ZodType<Standing, Standing> = z.object({
  account: Account,
  meter: Meter,
  beforeHeldPhoto: Meter.nullable(),
  pending: z.array(z.object({ id: z.string(), period: z.string() })),
});

/** A customer as a phone keeps them. */
export const RoundEntry = Customer.extend({
  addedIn: z.string(),
  activeSince: z.string(),
  /** From core's `searchTextOf` and `walkingKeyOf`. Folding thousands of names would slow a cheap phone's start. */
  searchText: z.string(),
  walkingKey: z.string(),
  standing,
  /** The numbers of the recent cash receipts that `standing` counts, so that a phone does not count them again. */
  receipts: z.array(z.string()),
  /** When their photos were last erased. A phone drops any that it took before then. */
  wipedAt: z.string().nullable(),
});
export type RoundEntry = z.infer<typeof RoundEntry>;

/** An entry with its tariff: all that core needs to judge a reading and preview its bill. */
export type RoundCustomer = RoundEntry & { tariff: Tariff };

export const RoundPage = z.object({
  items: z.array(RoundEntry),
  /** Customers who were deleted or erased. Nothing of theirs may stay on the phone. */
  removed: z.array(z.string()),
  next: z.string().nullable(),
  /** On the last page: what to send as `since` next time. */
  mark: z.string().nullable(),
  /** These pages replace the phone's copy, instead of adding to it. */
  isWhole: z.boolean(),
  tariffs: z.array(Tariff),
  utility: Utility,
  now: z.string(),
});
export type RoundPage = z.infer<typeof RoundPage>;

export const getRound = endpoint({
  method: 'GET',
  path: '/round',
  access: 'staff',
  summary: 'What a phone needs for a round with no signal, or only what changed since an earlier answer',
  query: z.object({
    since: id.optional(),
    cursor: z
      .string()
      .regex(/^\d{1,15}_[\w-]{36}$/)
      .optional(),
    limit: z.coerce.number<number>().int().min(1).max(500).default(500),
  }),
  response: RoundPage,
});
