import type { InboxReason, InboxState } from '@core/api/inbox';
import type { SendProblem } from '@core/api/messages';
import type { Mismatch } from '@core/api/qris';
import type { Generated } from 'kysely';
import type { ReplyKind } from '../../features/messages/replies';
import type { MerchantAccount } from '../../gateways/qris/gateway';
import type { Owned } from './columns';

/** No table here holds the words of a message, sent or received. */
export interface MessageTables {
  /** The outbox. A row is saved with the change that causes it, and worded when it is sent. */
  messages: Owned & {
    id: string;
    kind: 'bill' | 'correction' | 'receipt' | 'reply';
    customerId: string | null;
    billId: string | null;
    paymentId: string | null;
    reply: ReplyKind | null;
    /** Replies only. Everything else goes to the number that the customer has when it is sent. */
    toNumber: string | null;
    status: Generated<'queued' | 'sent' | 'delivered' | 'failed' | 'not_sent'>;
    problem: SendProblem | null;
    problemCode: string | null;
    attempts: Generated<number>;
    /** The latest attempt that is known to have failed. News of it, or of an earlier one, is stale. */
    refusedAttempt: Generated<number>;
    /** The attempts that count against the retries. */
    failures: Generated<number>;
    nextAttemptAt: string;
    /** When it last went as a template, which counts against the daily limit. */
    templateAt: string | null;
    createdAt: string;
  };

  /** What residents sent. Those with a stored photo make up the Inbox. */
  inbound: Owned & {
    id: string;
    /** A hash of WhatsApp's id for the message, since the id itself spells out the sender's number. */
    messageHash: string;
    fromNumber: string;
    intent: 'photo' | 'stop' | 'resume' | 'erase' | 'text' | 'unsupported';
    /** WhatsApp's id for the file, until it has been fetched. */
    mediaId: string | null;
    photoKey: string | null;
    customerId: string | null;
    suggestedCustomerId: string | null;
    readingId: string | null;
    /** Once there is a reading, its state decides instead. */
    state: InboxState | null;
    reason: InboxReason | null;
    refusalCode: string | null;
    attempts: Generated<number>;
    /** Null once it has been handled. */
    nextAttemptAt: string | null;
    receivedAt: string;
  };

  whatsappAccounts: Owned & {
    phoneNumberId: string;
    accessToken: string;
    appSecret: string;
    verifyToken: string;
    dailyLimit: number;
    consentAt: string;
  };

  qrisAccounts: Owned & MerchantAccount;

  /** The provider's side of a QRIS payment. */
  qrCodes: Owned & {
    paymentId: string;
    reference: string;
    providerReference: string | null;
    /** Null while the provider is being asked for it. */
    qrString: string | null;
    expiresAt: string;
    /** Null once there is nothing more to learn. */
    nextCheckAt: string | null;
  };

  qrisMismatches: Owned & {
    /** Made from what was reported, so that a repeated notice raises one alert. */
    id: string;
    kind: Mismatch['kind'];
    paymentId: string | null;
    reference: string;
    amount: number | null;
    createdAt: string;
    dismissedAt: string | null;
  };
}
