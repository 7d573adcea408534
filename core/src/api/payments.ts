import { z } from 'zod';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { day, id, instant, pageOf, paging, positiveRupiah, reason, signedRupiah } from './fields';

export const PaymentMethod = z.enum(['cash', 'qris', 'ewallet']);
export type PaymentMethod = z.infer<typeof PaymentMethod>;

export const Debt = z.object({
  seq: z.int(),
  kind: z.enum(['opening', 'bill', 'adjustment']),
  billId: z.string().nullable(),
  period: z.string().nullable(),
  amount: z.int(),
});

export const Payment = z.object({
  id: z.string(),
  customerId: z.string(),
  billId: z.string().nullable(),
  receiptNo: z.string(),
  amount: z.int(),
  method: PaymentMethod,
  gatewayRef: z.string().nullable(),
  wallet: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed', 'expired']),
  /** Where the money went, and the balance it left, when it was recorded. A receipt shows these for good. */
  covered: z.array(Debt),
  balanceAfter: z.int().nullable(),
  receivedBy: z.string().nullable(),
  paidAt: z.string().nullable(),
  reversedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Payment = z.infer<typeof Payment>;

/** A manager's dated entry. `amount` is what it adds to the balance. */
export const Entry = z.object({
  id: z.string(),
  customerId: z.string(),
  kind: z.enum(['adjustment', 'reversal', 'refund']),
  amount: z.int(),
  reason: z.string(),
  paymentId: z.string().nullable(),
  billId: z.string().nullable(),
  day: z.string(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
});
export type Entry = z.infer<typeof Entry>;

/** Has a preview. */
export const takeCash = endpoint({
  method: 'POST',
  path: '/payments',
  access: 'staff',
  summary: 'Record cash',
  body: z.object({
    id,
    customerId: id,
    amount: positiveRupiah,
    method: z.literal('cash'),
    paidAt: instant,
    /** A receipt has been given, so the cash is recorded whatever the balance. */
    queued: z.boolean().optional(),
    /** Managers only: the day on a paper receipt. */
    paidOn: day.optional(),
    /** For a manager who sends what an officer left in a phone's queue. */
    onBehalfOf: id.optional(),
  }),
  response: Payment,
  status: 201,
});

export const listPayments = endpoint({
  method: 'GET',
  path: '/payments',
  access: 'staff',
  summary: "A customer's payments, newest first",
  query: paging.extend({ customerId: id }),
  response: pageOf(Payment),
});

export const getPayment = endpoint({
  method: 'GET',
  path: '/payments/:id',
  access: 'staff',
  summary: 'One payment, with what its receipt shows',
  response: Payment.extend({ customer: CustomerLabel, receivedByName: z.string().nullable() }),
});

/** Has a preview. */
export const reverseCash = endpoint({
  method: 'POST',
  path: '/payments/:id/reversal',
  access: 'manager',
  summary: 'Reverse cash that was recorded in error. Both entries stay',
  body: z.object({ id, reason }),
  response: Entry,
  status: 201,
});

/** Has a preview. */
export const adjustBalance = endpoint({
  method: 'POST',
  path: '/customers/:id/adjustments',
  access: 'manager',
  summary: 'Raise or lower a balance, or waive a penalty',
  body: z.object({
    id,
    amount: signedRupiah.refine((amount) => amount !== 0, 'not_zero'),
    reason,
    /** The bill whose penalty this waives. */
    billId: id.optional(),
  }),
  response: Entry,
  status: 201,
});

/** Has a preview. */
export const refundCredit = endpoint({
  method: 'POST',
  path: '/customers/:id/refunds',
  access: 'manager',
  summary: 'Record that credit was handed back',
  body: z.object({ id, amount: positiveRupiah, reason }),
  response: Entry,
  status: 201,
});
