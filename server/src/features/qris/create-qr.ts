import { MAX_QRIS_RUPIAH, QR_LIFETIME_MS, type Qr } from '@core/api/qris';
import { Refusal } from '@core/refusal';
import { randomBytes } from 'node:crypto';
import { QrisError, type MerchantAccount, type QrOrder } from '../../gateways/qris/gateway';
import { claimId } from '../../requests';
import type { Scope, Tx } from '../../scope';
import type { Services } from '../../services';
import { merchantAccountOf } from '../channels/credentials';
import { shifted } from '../channels/time';
import { findCustomer } from '../ledger/standings';

/** How often the provider is asked about a QR that can still be paid, in case its notice is lost. */
export const CHECK_EVERY_MS = 20_000;

export interface QrRequest {
  id: string;
  customerId: string;
  /** The whole balance if left out. */
  amount?: number;
}

/** The most of a balance that one QR can take. */
export function qrAmountFor(balance: number): number {
  return Math.min(balance, MAX_QRIS_RUPIAH);
}

type Opened = QrOrder & { account: MerchantAccount; expiresAt: string };

async function openPayment(tx: Tx, request: QrRequest): Promise<Opened> {
  const { id, customerId } = request;
  await claimId(tx, 'qris', request, customerId);
  const { balance } = (await findCustomer(tx, customerId)).standing.account;
  const account = await merchantAccountOf(tx);
  if (!account) throw new Refusal('qris_off');
  const amount = request.amount ?? qrAmountFor(balance);
  if (amount <= 0) throw new Refusal('nothing_owed');
  if (amount > balance) throw new Refusal('overpayment', { field: 'amount', balance });
  if (amount > MAX_QRIS_RUPIAH) throw new Refusal('qris_limit', { field: 'amount' });

  // A UUID is too long for some providers.
  const reference = `AIR${randomBytes(10).toString('hex').toUpperCase()}`;
  const expiresAt = shifted(tx.now, QR_LIFETIME_MS);
  await tx.insertMany('payments', [
    { id, customerId, amount, method: 'qris', status: 'pending', covered: '[]', createdAt: tx.now },
  ]);
  await tx.insertMany('qrCodes', [
    { paymentId: id, reference, expiresAt, nextCheckAt: shifted(tx.now, CHECK_EVERY_MS) },
  ]);
  return { account, reference, amount, expiresAt };
}

/** Nobody has seen a QR, so nobody can pay one, and the same request can be made again. */
async function discardPayment({ db }: Tx, id: string): Promise<void> {
  await db.deleteFrom('qrCodes').where('paymentId', '=', id).execute();
  await db.deleteFrom('payments').where('id', '=', id).execute();
  await db.deleteFrom('requests').where('id', '=', id).execute();
}

/** Asks the utility's own provider for a QR. The payment stays pending, and counts for nothing, until confirmed. */
export async function issueQr({ qris, log }: Services, scope: Scope, request: QrRequest): Promise<Qr> {
  const { id } = request;
  const { account, reference, amount, expiresAt } = await scope.write((tx) => openPayment(tx, request));
  const qr = await qris
    .generate(account, { reference, amount }, new Date(expiresAt))
    .catch(async (error: unknown) => {
      await scope.write((tx) => discardPayment(tx, id));
      if (!(error instanceof QrisError)) throw error;
      log.warn({ code: error.code }, 'The QRIS provider gave no QR');
      throw new Refusal('qris_unavailable', { providerCode: error.code });
    });
  await scope.write((tx) => tx.db.updateTable('qrCodes').set(qr).where('paymentId', '=', id).execute());
  return { id, qrString: qr.qrString, amount, expiresAt };
}
