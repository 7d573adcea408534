import { z } from 'zod';
import { REVIEW_REASONS } from '../meter/review';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { pageOf, paging } from './fields';

export const AlertKind = z.enum([
  'run_error',
  'payment_mismatch',
  'sending_paused',
  'deletion_request',
  'reading_review',
  'send_failed',
  'credit',
  'held_photo',
  'not_read',
]);
export type AlertKind = z.infer<typeof AlertKind>;

/** Alerts are worked out from the records, so each goes away when its cause does. */
export const Alert = z.object({
  id: z.string(),
  kind: AlertKind,
  customerId: z.string().optional(),
  customer: CustomerLabel.optional(),
  readingId: z.string().optional(),
  billId: z.string().optional(),
  paymentId: z.string().optional(),
  period: z.string().optional(),
  amount: z.int().optional(),
  reviewReasons: z.array(z.enum(REVIEW_REASONS)).optional(),
  since: z.string().optional(),
});
export type Alert = z.infer<typeof Alert>;

export const getDashboard = endpoint({
  method: 'GET',
  path: '/dashboard',
  access: 'staff',
  summary: "This month's figures",
  response: z.object({
    period: z.string(),
    activeCustomers: z.int(),
    tariffCount: z.int(),
    billedTotal: z.int(),
    paidTotal: z.int(),
    arrearsTotal: z.int(),
    unreadInbox: z.int(),
  }),
});

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  access: 'staff',
  summary: 'What needs attention, most pressing first. Officers see only what concerns their round',
  query: paging,
  response: pageOf(Alert).extend({ total: z.int() }),
});
