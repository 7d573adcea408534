import { z } from 'zod';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { id, pageOf, paging, positiveRupiah } from './fields';

/** Bank Indonesia's limit on one payment. */
export const MAX_QRIS_RUPIAH = 10_000_000;
export const QR_LIFETIME_MS = 15 * 60_000;

export const Qr = z.object({ id: z.string(), qrString: z.string(), amount: z.int(), expiresAt: z.string() });
export type Qr = z.infer<typeof Qr>;

export const createQr = endpoint({
  method: 'POST',
  path: '/payments/qris',
  access: 'staff',
  summary: 'Make a QR for the balance, or for part of it. Poll the payment with the same id',
  body: z.object({ id, customerId: id, amount: positiveRupiah.optional() }),
  response: Qr,
  status: 201,
});

/** Something that the provider reported and that credited nothing. */
export const Mismatch = z.object({
  id: z.string(),
  kind: z.enum(['unknown_reference', 'other_amount', 'other_merchant', 'refunded']),
  reference: z.string(),
  amount: z.number().nullable(),
  expectedAmount: z.int().nullable(),
  customer: CustomerLabel.nullable(),
  createdAt: z.string(),
});
export type Mismatch = z.infer<typeof Mismatch>;

export const listMismatches = endpoint({
  method: 'GET',
  path: '/qris-mismatches',
  access: 'manager',
  summary: "QRIS notices to check against the provider's statement",
  query: paging,
  response: pageOf(Mismatch),
});

export const dismissMismatch = endpoint({
  method: 'POST',
  path: '/qris-mismatches/:id/dismiss',
  access: 'manager',
  summary: 'Mark a notice as checked',
});

export const settleFakeQr = endpoint({
  method: 'POST',
  path: '/stand-ins/qris/:paymentId',
  access: 'public',
  summary: "The provider's notice about a QR",
  body: z.object({ status: z.enum(['succeeded', 'failed']) }),
  response: z.object({ responseCode: z.string(), responseMessage: z.string() }),
});
