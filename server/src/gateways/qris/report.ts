import { z } from 'zod';
import { type IncomingNotice, QrisError, type QrReport, type VerifiedNotice } from './gateway';
import type { Provider } from './provider';
import { isSignedByKey, minifyJson, stringToSign } from './signing';

const STATUSES = new Map<string, QrReport['status']>([
  ['00', 'paid'],
  ['04', 'refunded'],
  ['05', 'closed'],
  ['06', 'failed'],
  ['07', 'not_found'],
  ['08', 'closed'],
  ['09', 'failed'],
]);
const MAX_WALLET_LENGTH = 40;

const text = z.string().nullish();
const reportBody = z.object({
  originalPartnerReferenceNo: text,
  originalReferenceNo: text,
  merchantId: text,
  latestTransactionStatus: z.string(),
  amount: z.object({ value: z.union([z.string(), z.number()]), currency: text }).nullish(),
  paidTime: z.iso.datetime({ offset: true }).nullish().catch(null),
  additionalInfo: z.record(z.string(), z.unknown()).nullish().catch(null),
});

/** Reads the fields that a notice and the answer to a query share. */
export function readReport(body: unknown, provider: Provider): QrReport {
  const parsed = reportBody.safeParse(body);
  if (!parsed.success) throw new QrisError('unreadable_report');
  const { amount, paidTime, additionalInfo, ...report } = parsed.data;
  const wallet = additionalInfo?.[provider.walletField];
  return {
    reference: report.originalPartnerReferenceNo || null,
    providerReference: report.originalReferenceNo || null,
    merchantId: report.merchantId || null,
    status: STATUSES.get(report.latestTransactionStatus) ?? 'pending',
    amount: amount ? Number(amount.value) : null,
    currency: amount?.currency || null,
    paidAt: paidTime ? new Date(paidTime) : null,
    wallet: typeof wallet === 'string' ? wallet.trim().slice(0, MAX_WALLET_LENGTH) || null : null,
  };
}

/** Checks the provider's RSA signature, and only then reads the notice. */
export function verifySnapNotice(
  notice: IncomingNotice,
  provider: Provider,
  publicKey: string,
): VerifiedNotice | null {
  if (!publicKey) return null;
  const target = provider.notifySigns === 'url' ? notice.url : new URL(notice.url).pathname;
  const signature = Buffer.from(notice.signature, provider.signatureEncoding);
  const signs = (body: Buffer | string): boolean =>
    isSignedByKey(stringToSign({ target, body, timestamp: notice.timestamp }), signature, publicKey);

  const json = notice.rawBody.toString();
  if (!signs(notice.rawBody) && !signs(minifyJson(json))) return null;
  return { report: readReport(JSON.parse(json), provider), acknowledgement: provider.notifyAcknowledgement };
}
