import type { Role } from '@core/api/accounts';
import type { Flag, Owned } from './columns';

export interface AccountTables {
  utilities: {
    id: string;
    name: string;
    timezone: string;
    latePenalty: number;
    dueDay: number;
    firstPeriod: string;
    hasWhatsapp: Flag;
    hasQris: Flag;
    /** Counts the utility's writes. Raising it is also what locks its books. */
    revision: number;
    closedAt: string | null;
    createdAt: string;
  };
  users: {
    id: string;
    utilityId: string | null;
    name: string;
    email: string | null;
    role: Role | null;
    active: Flag;
    createdAt: string;
  };
  /** Every id that a client has created something with, so that a resend is told from a conflict. */
  requests: Owned & {
    id: string;
    customerId: string | null;
    /** A hash of the request. Null once erased, and then any resend counts as the same. */
    fingerprint: string | null;
  };
}

/** Tables that belong to no utility. A scope cannot reach them. */
export interface SharedTables {
  sessions: { tokenHash: string; userId: string; expiresAt: string };
}
