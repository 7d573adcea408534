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
    /** The address that signs in as this user. Null while only invited, and once erased. */
    email: string | null;
    /** Until the invitation is taken up. Unlike `email`, it may stand in several utilities. */
    invitedEmail: string | null;
    role: Role | null;
    active: Flag;
    erasedAt: string | null;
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
  installation: { single: 1; id: string; isDemo: Flag };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: string;
    counter: number;
    createdAt: string;
    lastUsedAt: string | null;
  };
  /** An address's newest code, and how many it has been sent since it last signed in. */
  signInCodes: { addressHash: string; codeHash: string; guesses: number; sent: number; sentAt: string };
  /** Secrets that work once: passkey challenges and set-up codes. */
  tickets: { hash: string; expiresAt: string };
}
