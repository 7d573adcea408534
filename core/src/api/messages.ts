import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, pageOf, paging, period } from './fields';

/** Why the server cannot send a customer anything. */
export const Unreachable = z.enum(['no_number', 'opted_out', 'not_set_up']);
export type Unreachable = z.infer<typeof Unreachable>;

/** Why a message is waiting, or why it failed. */
export const SendProblem = z.enum(['retry', 'unknown', 'hold', 'permanent', 'account', 'daily_limit']);
export type SendProblem = z.infer<typeof SendProblem>;

export const getBillMessage = endpoint({
  method: 'GET',
  path: '/bills/:id/message',
  access: 'staff',
  summary: "A bill's message as it reads now, and how its last send went",
  response: z.object({
    to: z.string(),
    text: z.string(),
    unreachable: Unreachable.nullable(),
    problem: SendProblem.nullable(),
    /** WhatsApp's own code, for looking up. */
    problemCode: z.string().nullable(),
    nextAttemptAt: z.string().nullable(),
  }),
});

export const resendBill = endpoint({
  method: 'POST',
  path: '/bills/:id/resend',
  access: 'staff',
  summary: 'Send a bill again on WhatsApp. One that is already waiting is not sent twice',
});

export const getOutbox = endpoint({
  method: 'GET',
  path: '/outbox',
  access: 'manager',
  summary: "When a month's waiting bills will go",
  query: z.object({ period }),
  response: z.object({
    /** Held back by WhatsApp's daily limit, with when the next and the last of them should go. */
    deferred: z.object({ count: z.int(), nextAt: z.string(), lastAt: z.string() }).nullable(),
    /** Held back by a fault in the WhatsApp account. */
    paused: z.object({ count: z.int(), code: z.string(), nextAt: z.string() }).nullable(),
  }),
});

export const retryFailedSends = endpoint({
  method: 'POST',
  path: '/outbox/retry',
  access: 'manager',
  summary: "Send a month's failed and paused bills again",
  body: z.object({ period }),
  response: z.object({ queued: z.int() }),
});

export const getSlips = endpoint({
  method: 'GET',
  path: '/slips',
  access: 'staff',
  summary: "An HTML page to print: a month's unsent, unpaid bills as slips, in address order",
  query: z.object({ period }),
  response: z.object({ count: z.int(), page: z.string() }),
});

/** A `+` typed straight into a query arrives as a space. */
const standInNumber = z.string().trim().min(1).max(140);

export const listSentMessages = endpoint({
  method: 'GET',
  path: '/stand-ins/whatsapp',
  access: 'public',
  summary: 'What the fake WhatsApp has sent, oldest first',
  query: paging.extend({ to: standInNumber.optional() }),
  response: pageOf(z.object({ to: z.string(), text: z.string() })),
});

export const sendAsResident = endpoint({
  method: 'POST',
  path: '/stand-ins/whatsapp',
  access: 'public',
  summary: 'A message from a resident. Answers once it has been handled',
  upload: z.object({ utilityId: id, from: standInNumber, text: z.string().max(4096).optional() }),
  response: z.object({ id: z.string() }),
});
