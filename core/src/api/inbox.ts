import { z } from 'zod';
import { REVIEW_REASONS } from '../meter/review';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { id, meterValue, pageOf, paging } from './fields';
import { Photo } from './readings';

/** `new` has no customer yet, and `matched` has one; both wait for the manager. */
export const InboxState = z.enum(['new', 'matched', 'converted', 'rejected']);
export type InboxState = z.infer<typeof InboxState>;

/** Why a photo did not become a bill by itself. `refused` comes with the rule's own error code. */
export const InboxReason = z.enum([
  'unknown_sender',
  'shared_number',
  'matched_by_hand',
  'inactive',
  'unreadable',
  'refused',
  'review',
  'held',
  'replaced',
]);
export type InboxReason = z.infer<typeof InboxReason>;

export const InboundMessage = z.object({
  id: z.string(),
  /** Null for a sender who hides their number. */
  fromNumber: z.string().nullable(),
  mediaKey: z.string(),
  customerId: z.string().nullable(),
  customer: CustomerLabel.nullable(),
  /** The customer whose number the sender gave. Only a suggestion: anyone can type a number. */
  suggestedCustomer: CustomerLabel.nullable(),
  ocrValue: z.int().nullable(),
  ocrConfidence: z.number().nullable(),
  state: InboxState,
  reason: InboxReason.nullable(),
  refusalCode: z.string().nullable(),
  reading: z
    .object({
      id: z.string(),
      period: z.string(),
      value: z.int(),
      reviewReasons: z.array(z.enum(REVIEW_REASONS)),
    })
    .nullable(),
  receivedAt: z.string(),
});
export type InboundMessage = z.infer<typeof InboundMessage>;

export const listInbox = endpoint({
  method: 'GET',
  path: '/inbox',
  access: 'manager',
  summary: 'Photos that residents sent, newest first',
  query: paging.extend({ show: z.enum(['all', 'waiting', 'done']).default('all') }),
  response: pageOf(InboundMessage),
});

export const getInboxItem = endpoint({
  method: 'GET',
  path: '/inbox/:id',
  access: 'manager',
  summary: 'One photo, with what its review needs',
  response: InboundMessage.extend({
    photo: Photo,
    meterNo: z.string().nullable(),
    previousValue: z.int().nullable(),
    /** The customers who have the sender's number. */
    candidates: z.array(CustomerLabel),
  }),
});

export const matchInboxItem = endpoint({
  method: 'POST',
  path: '/inbox/:id/match',
  access: 'manager',
  summary: 'Say whose meter a photo shows. It then waits to be accepted',
  body: z.object({ customerId: id }),
  response: InboundMessage,
});

/** Has a preview. */
export const acceptInboxItem = endpoint({
  method: 'POST',
  path: '/inbox/:id/accept',
  access: 'manager',
  summary: 'Make a photo a reading, with the value that was read or a corrected one',
  body: z.object({ value: meterValue.optional() }),
  response: InboundMessage,
});

export const rejectInboxItem = endpoint({
  method: 'POST',
  path: '/inbox/:id/reject',
  access: 'manager',
  summary: 'Reject a photo, and ask the sender for another',
  response: InboundMessage,
});
