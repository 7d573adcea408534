import type { Page, Paging } from '@core/api/fields';
import type { Mismatch } from '@core/api/qris';
import type { SelectQueryBuilder } from 'kysely';
import { createHash } from 'node:crypto';
import type { Row, UtilityTables } from '../../db/tables';
import type { QrReport } from '../../gateways/qris/gateway';
import { queryPage } from '../../http/paging';
import type { Tx, View } from '../../scope';
import { withLabels } from '../customers/records';
import type { AlertSource } from '../dashboard/alert-source';
import type { QrPayment } from './records';

/** Notes what the provider reported for the manager to check, once however often it is repeated. */
export async function raiseMismatch(
  tx: Tx,
  kind: Mismatch['kind'],
  report: QrReport,
  qr?: QrPayment,
): Promise<void> {
  const reference = (qr?.reference ?? report.reference ?? report.providerReference ?? '').slice(0, 64);
  const amount = Number.isFinite(report.amount) ? report.amount : null;
  const facts = JSON.stringify([tx.utility.id, kind, reference, amount]);
  const id = createHash('sha256').update(facts).digest('hex').slice(0, 32);
  const row = { id, kind, reference, amount, paymentId: qr?.paymentId ?? null, createdAt: tx.now };
  await tx.insertMany('qrisMismatches', [row], { key: 'id', action: 'skip' });
}

type OpenMismatch = Row<'qrisMismatches'> & { customerId: string | null; expectedAmount: number | null };

function openMismatches({ db }: View): SelectQueryBuilder<UtilityTables, 'qrisMismatches', OpenMismatch> {
  return db
    .selectFrom('qrisMismatches')
    .leftJoin('payments', 'payments.id', 'qrisMismatches.paymentId')
    .selectAll('qrisMismatches')
    .select(['payments.customerId', 'payments.amount as expectedAmount'])
    .where('dismissedAt', 'is', null)
    .orderBy('qrisMismatches.createdAt')
    .orderBy('qrisMismatches.id');
}

export async function listOpenMismatches(view: View, paging: Paging): Promise<Page<Mismatch>> {
  const page = await queryPage(openMismatches(view), paging, (row) => ({
    ...row,
    customerId: row.customerId ?? undefined,
  }));
  const items = await withLabels(view, page.items);
  return { ...page, items: items.map((item) => ({ ...item, customer: item.customer ?? null })) };
}

export const paymentMismatches: AlertSource = {
  isForOfficers: false,
  async find(view) {
    const rows = await openMismatches(view).execute();
    return rows.map(({ id, customerId, paymentId, amount, createdAt }) => ({
      id,
      kind: 'payment_mismatch',
      customerId: customerId ?? undefined,
      paymentId: paymentId ?? undefined,
      amount: amount !== null && Number.isSafeInteger(amount) ? amount : undefined,
      since: createdAt,
    }));
  },
};
