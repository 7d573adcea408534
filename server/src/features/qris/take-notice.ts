import { Refusal } from '@core/refusal';
import {
  QrisError,
  type IncomingNotice,
  type MerchantAccount,
  type VerifiedNotice,
} from '../../gateways/qris/gateway';
import type { Scope } from '../../scope';
import type { Services } from '../../services';
import { notifyUrl } from '../channels/site';
import { applyReport } from './apply-report';
import { raiseMismatch } from './mismatches';
import { CHECK_JOB, qrPayments } from './records';

export interface Acknowledgement {
  responseCode: string;
  responseMessage: string;
}

/** The address that this utility's provider signs its notices for. */
export function signedUrlOf(
  { qris }: Services,
  site: string,
  scope: Scope,
  account: MerchantAccount,
): string {
  const provider = qris.providers.find(({ name }) => name === account.provider);
  if (!provider) throw new Refusal('bad_signature');
  return notifyUrl(site, scope.utility.id, provider.notifyPath);
}

function verified({ qris }: Services, account: MerchantAccount, notice: IncomingNotice): VerifiedNotice {
  try {
    const result = qris.verifyNotice(account, notice);
    if (result) return result;
  } catch (error) {
    throw error instanceof QrisError || error instanceof SyntaxError ? new Refusal('invalid') : error;
  }
  throw new Refusal('bad_signature');
}

/** Checks a notice and acts on it. It is acknowledged only once that is committed, and so is a repeat. */
export async function takeNotice(
  services: Services,
  scope: Scope,
  account: MerchantAccount,
  notice: IncomingNotice,
): Promise<Acknowledgement> {
  const { report, acknowledgement } = verified(services, account, notice);
  await scope.write(async (tx) => {
    const qr = await qrPayments(tx)
      .where((eb) =>
        report.reference
          ? eb('reference', '=', report.reference)
          : eb('providerReference', '=', report.providerReference),
      )
      .executeTakeFirst();
    if (!qr) return raiseMismatch(tx, 'unknown_reference', report);
    if (report.status !== 'paid' || report.amount !== null) return applyReport(tx, account, qr, report);

    // It does not say how much was paid, so the provider is asked.
    await tx.db
      .updateTable('qrCodes')
      .set({ nextCheckAt: tx.now })
      .where('paymentId', '=', qr.paymentId)
      .execute();
    tx.wake(CHECK_JOB);
  });
  return { responseCode: acknowledgement, responseMessage: 'Successful' };
}
