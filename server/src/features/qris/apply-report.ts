import type { Mismatch } from '@core/api/qris';
import type { MerchantAccount, QrReport } from '../../gateways/qris/gateway';
import type { Tx } from '../../scope';
import { receivePayment } from '../payments/receive-payment';
import { raiseMismatch } from './mismatches';
import type { QrPayment } from './records';

const WALLETS = /\b(dana|ovo|shopee ?pay|go-?pay|link ?aja)\b/i;

function faultOf(account: MerchantAccount, qr: QrPayment, report: QrReport): Mismatch['kind'] | null {
  if (report.status === 'refunded') return 'refunded';
  if (report.status !== 'paid') return null;
  if ((report.reference ?? qr.reference) !== qr.reference) return 'unknown_reference';
  if ((report.merchantId ?? account.merchantId) !== account.merchantId) return 'other_merchant';
  return (report.amount ?? qr.amount) !== qr.amount || (report.currency ?? 'IDR') !== 'IDR'
    ? 'other_amount'
    : null;
}

/** The provider's time decides whether a bill was paid by its due date, if it falls within the QR's life so far. */
function paidAtOf(tx: Tx, qr: QrPayment, { paidAt }: QrReport): string {
  const stated = paidAt?.toISOString();
  return stated && stated >= qr.createdAt && stated <= tx.now ? stated : tx.now;
}

/** Marks a payment that is still pending as over. A success may yet overrule this. */
export async function closePayment(tx: Tx, qr: QrPayment, status: 'failed' | 'expired'): Promise<void> {
  await tx.db
    .updateTable('payments')
    .set({ status })
    .where('id', '=', qr.paymentId)
    .where('status', '=', 'pending')
    .execute();
}

/**
 * Acts on what the provider says, in a verified notice or in answer to a query. Nothing else credits QRIS money.
 * A payment counts once and in full, even after expiry or after cash settled the bill.
 */
export async function applyReport(
  tx: Tx,
  account: MerchantAccount,
  qr: QrPayment,
  report: QrReport,
): Promise<void> {
  const fault = faultOf(account, qr, report);
  if (fault) return raiseMismatch(tx, fault, report, qr);
  if (report.status === 'failed') return closePayment(tx, qr, 'failed');
  if (report.status === 'closed') return closePayment(tx, qr, 'expired');
  if (report.status !== 'paid') return;

  await receivePayment(tx, {
    id: qr.paymentId,
    customerId: qr.customerId,
    amount: qr.amount,
    method: WALLETS.test(report.wallet ?? '') ? 'ewallet' : 'qris',
    wallet: report.wallet,
    gatewayRef: report.providerReference ?? qr.providerReference ?? qr.reference,
    paidAt: paidAtOf(tx, qr, report),
  });
  await tx.db
    .updateTable('qrCodes')
    .set({ nextCheckAt: null })
    .where('paymentId', '=', qr.paymentId)
    .execute();
}
