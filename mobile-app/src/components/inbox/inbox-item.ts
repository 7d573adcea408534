import type { ResponseOf } from '@core/api/endpoint';
import type { getInboxItem } from '@core/api/inbox';

export type InboxItem = ResponseOf<typeof getInboxItem>;

/** A photo held for next month has billed nothing yet, so it can still be changed. */
export function isOpen({ state, reason }: InboxItem): boolean {
  return state === 'new' || state === 'matched' || reason === 'held';
}
