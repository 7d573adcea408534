import { z } from 'zod';
import { Customer, CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { id, pageOf, paging, period, reason } from './fields';
import { Reading } from './readings';
import { Prices } from './tariffs';

/** `not_sent`: the utility has no WhatsApp, the customer has no number or said stop, or nothing was owed. */
export const SendStatus = z.enum(['not_sent', 'queued', 'sent', 'delivered', 'failed']);
export type SendStatus = z.infer<typeof SendStatus>;

export const Bill = z.object({
  id: z.string(),
  customerId: z.string(),
  period: z.string(),
  coversFrom: z.string(),
  basis: z.enum(['read', 'not_read', 'held_photo']),
  readingId: z.string().nullable(),
  tariff: Prices,
  usageM3: z.int(),
  usageAmount: z.int(),
  adminFee: z.int(),
  penalties: z.array(z.object({ period: z.string(), dueDate: z.string(), amount: z.int() })),
  penaltyAmount: z.int(),
  charge: z.int(),
  arrearsAmount: z.int(),
  total: z.int(),
  remaining: z.int(),
  status: z.enum(['issued', 'partially_paid', 'paid', 'void']),
  sendStatus: SendStatus,
  dueDate: z.string(),
  issuedAt: z.string(),
});
export type Bill = z.infer<typeof Bill>;

/** A change to a bill's own charge after it was issued. */
export const BillChange = z.object({
  id: z.string(),
  billId: z.string(),
  kind: z.enum(['filled', 'corrected', 'repriced', 'voided', 'penalty_withdrawn']),
  chargeBefore: z.int(),
  chargeAfter: z.int(),
  note: z.string(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
});
export type BillChange = z.infer<typeof BillChange>;

/** Names by user id. Someone whose data was deleted has an empty name. */
export const StaffNames = z.record(z.string(), z.string());

export const listBills = endpoint({
  method: 'GET',
  path: '/bills',
  access: 'staff',
  summary: "List bills: a customer's by month, a month's in walking order",
  query: paging.extend({
    customerId: id.optional(),
    period: period.optional(),
    sendStatus: SendStatus.optional(),
  }),
  response: pageOf(Bill.extend({ customer: CustomerLabel })),
});

export const getBill = endpoint({
  method: 'GET',
  path: '/bills/:id',
  access: 'staff',
  summary: 'One bill, with how it was made',
  response: Bill.extend({
    customer: Customer,
    reading: Reading.nullable(),
    changes: z.array(BillChange),
    isPenaltyWaived: z.boolean(),
    staff: StaffNames,
  }),
});

/** Has a preview. */
export const voidBill = endpoint({
  method: 'POST',
  path: '/bills/:id/void',
  access: 'manager',
  summary: 'Void a "not read" bill that was issued in error',
  body: z.object({ reason }),
  response: Bill,
});

/** Has a preview. */
export const repriceBills = endpoint({
  method: 'POST',
  path: '/bills/reprice',
  access: 'manager',
  summary: "Price a month's unpaid bills again, with each customer's tariff as it is now",
  body: z.object({ period, tariffId: id.optional(), customerId: id.optional() }),
  response: z.object({ repriced: z.int() }),
});
