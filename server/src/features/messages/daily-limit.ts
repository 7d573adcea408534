import type { View } from '../../scope';
import { DAY_MS, MINUTE_MS, shifted } from '../channels/time';

/** Waiting a little longer lets a whole burst of yesterday's sends leave the count together. */
const MARGIN_MS = 10 * MINUTE_MS;

export interface Allowance {
  /** Takes a place in the count for that customer. False if there is none left. */
  take(customerId: string | null): boolean;
  /** When there will be places again. */
  renewsAt: string;
}

/**
 * WhatsApp limits how many people a business may write to first in any 24 hours, and its refusal for going
 * over is not documented, so the server counts for itself. Customers who share a number count separately.
 */
export async function openAllowance(
  { db, now }: View,
  dailyLimit: number,
  customerIds: (string | null)[],
): Promise<Allowance> {
  if (dailyLimit === Infinity) return { take: () => true, renewsAt: now };
  const recent = db.selectFrom('messages').where('templateAt', '>', shifted(now, -DAY_MS));
  const { customers, replies, oldest } = await recent
    .select((eb) => [
      eb.fn.count<number>('customerId').distinct().as('customers'),
      eb(eb.fn.countAll<number>(), '-', eb.fn.count<number>('customerId')).as('replies'),
      eb.fn.min<string | null>('templateAt').as('oldest'),
    ])
    .executeTakeFirstOrThrow();
  const rows = await recent.select('customerId').where('customerId', 'in', customerIds).execute();
  const counted = new Set(rows.map(({ customerId }) => customerId));
  let places = dailyLimit - customers - replies;
  return {
    renewsAt: shifted(oldest ?? now, DAY_MS + MARGIN_MS),
    take(customerId) {
      if (customerId !== null && counted.has(customerId)) return true;
      counted.add(places > 0 ? customerId : null);
      return places-- > 0;
    },
  };
}
