import type { Generated } from 'kysely';
import type { Owned } from './columns';

export interface MessageTables {
  /** The outbox. A row is saved with the change that causes it, and worded when it is sent. */
  messages: Owned & {
    id: string;
    kind: 'bill' | 'correction' | 'receipt';
    customerId: string | null;
    billId: string | null;
    paymentId: string | null;
    status: Generated<'queued' | 'sent' | 'delivered' | 'failed'>;
    attempts: Generated<number>;
    nextAttemptAt: string;
    createdAt: string;
  };
}
