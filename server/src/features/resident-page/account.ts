import type { Row } from '../../db/tables';
import { scopeOf, type Scope } from '../../scope';
import type { Services } from '../../services';
import { loadSubjects, type Addressee } from '../messages/compose';
import { qrAmountFor } from '../qris/create-qr';
import { qrPayments, type QrPayment } from '../qris/records';

/** Whose link this is, and where they stand. */
export interface Resident {
  scope: Scope;
  customer: Addressee;
  /** A QR for today's balance that can still be paid. */
  qr: (QrPayment & { qrString: string }) | null;
}

export async function findResident(services: Services, token: string): Promise<Resident | null> {
  const owner = await services.database.unscoped
    .selectFrom('customers')
    .select(['id', 'utilityId'])
    .where('payToken', '=', token)
    .executeTakeFirst();
  const scope = owner && (await scopeOf(services, owner.utilityId));
  if (!owner || !scope || scope.utility.closedAt) return null;
  const customer = (await loadSubjects(scope, [{ customerId: owner.id }])).customers.get(owner.id);
  if (!customer) return null;

  const qr = await qrPayments(scope)
    .where('customerId', '=', customer.id)
    .where('status', '=', 'pending')
    .where('amount', '=', qrAmountFor(customer.balance))
    .where('expiresAt', '>', scope.now)
    .where('qrString', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  return { scope, customer, qr: qr?.qrString ? { ...qr, qrString: qr.qrString } : null };
}

/** Changes whenever the page would look different enough to load again. */
export function stampOf({ customer, qr }: Resident): string {
  return `${customer.balance} ${qr?.reference ?? ''}`.trim();
}

export interface Papers {
  bill: Row<'bills'> | undefined;
  reading: Row<'readings'> | undefined;
  payment: Row<'payments'> | undefined;
}

export async function newestPapers({ scope: { db }, customer }: Resident): Promise<Papers> {
  const bill = await db
    .selectFrom('bills')
    .selectAll()
    .where('customerId', '=', customer.id)
    .where('status', '<>', 'void')
    .orderBy('period', 'desc')
    .executeTakeFirst();
  const reading = await db
    .selectFrom('readings')
    .selectAll()
    .where('id', '=', bill?.readingId ?? '')
    .executeTakeFirst();
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customer.id)
    .where('status', '=', 'succeeded')
    .where('reversedAt', 'is', null)
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return { bill, reading, payment };
}
