import pLimit from 'p-limit';
import { QrisError, type MerchantAccount, type QrReport } from '../../gateways/qris/gateway';
import { scopeOf, type Scope } from '../../scope';
import type { Services } from '../../services';
import { merchantAccountOf } from '../channels/credentials';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '../channels/time';
import { applyReport, closePayment } from './apply-report';
import { CHECK_EVERY_MS } from './create-qr';
import { qrPayments, type QrPayment } from './records';

const QUERIES_AT_ONCE = 8;

/** How long after expiry a provider that says "pending", or says nothing, is still asked. */
const PATIENCE_MS = { pending: 2 * DAY_MS, silent: 30 * DAY_MS };

/** Often while the QR can be paid, once more as it runs out, then ever more rarely until the answer is final. */
function nextCheckAt(qr: QrPayment, report: QrReport | null, now: string): string | null {
  const overMs = Date.parse(now) - Date.parse(qr.expiresAt);
  const isUndecided = report === null || report.status === 'pending';
  if (overMs < 0) return isUndecided ? shifted(now, Math.min(CHECK_EVERY_MS, -overMs)) : qr.expiresAt;
  if (!isUndecided || overMs > PATIENCE_MS[report ? 'pending' : 'silent']) return null;
  return shifted(now, Math.min(Math.max(overMs, MINUTE_MS), 6 * HOUR_MS));
}

/** Null if the provider cannot be asked just now. */
async function askProvider(
  { qris, log }: Services,
  scope: Scope,
  account: MerchantAccount,
  qr: QrPayment,
): Promise<QrReport | null> {
  try {
    const report = await qris.query(account, qr);
    if (report.status !== 'pending' || qr.status !== 'pending' || qr.expiresAt <= scope.now) return report;
    const { balance } = await scope.db
      .selectFrom('standings')
      .select('balance')
      .where('customerId', '=', qr.customerId)
      .executeTakeFirstOrThrow();
    // Cash or another QR has paid it meanwhile, so this one is withdrawn before it is paid as well.
    return balance <= 0 && (await qris.cancel(account, qr)) ? { ...report, status: 'closed' } : report;
  } catch (error) {
    if (!(error instanceof QrisError)) throw error;
    log.warn({ paymentId: qr.paymentId, code: error.code }, 'The QRIS provider could not be asked');
    return null;
  }
}

async function checkOne(services: Services, utilityId: string, paymentId: string): Promise<void> {
  const scope = await scopeOf(services, utilityId);
  const qr = scope && (await qrPayments(scope).where('paymentId', '=', paymentId).executeTakeFirst());
  if (!scope || !qr?.nextCheckAt || qr.nextCheckAt > scope.now) return;
  const account = await merchantAccountOf(scope);
  const report = account && (await askProvider(services, scope, account, qr));

  await scope.write(async (tx) => {
    // Judged by when the question was asked, so that the last one is always asked after expiry.
    await tx.db
      .updateTable('qrCodes')
      .set({ nextCheckAt: nextCheckAt(qr, report, scope.now) })
      .where('paymentId', '=', paymentId)
      .where('nextCheckAt', '=', qr.nextCheckAt)
      .execute();
    if (account && report) await applyReport(tx, account, qr, report);
    if (qr.expiresAt <= scope.now) await closePayment(tx, qr, 'expired');
  });
}

/** Notices get lost, so the provider is asked about every QR whose fate is not yet known. */
export async function checkDueQrs(services: Services, stopping: AbortSignal): Promise<void> {
  const due = await services.database.unscoped
    .selectFrom('qrCodes')
    .select(['utilityId', 'paymentId'])
    .where('nextCheckAt', '<=', services.clock.now().toISOString())
    .orderBy('nextCheckAt')
    .execute();
  const inTurn = pLimit(QUERIES_AT_ONCE);
  await Promise.all(
    due.map(({ utilityId, paymentId }) =>
      inTurn(() => (stopping.aborted ? undefined : checkOne(services, utilityId, paymentId))).catch(
        (err: unknown) => services.log.error({ err, paymentId }),
      ),
    ),
  );
}
