import { formatDay, formatPeriod, formatPeriods } from '@core/date-words';
import { formatRupiah } from '@core/money';
import type { Period } from '@core/period';
import type { View } from '../../scope';
import { usageInWords } from '../messages/bill-lines';
import { lineList } from './bill-parts';
import { documentOf, html } from './html';

/** Black on white, two across on A4, with lines to cut along. */
const SLIP_STYLE = `
@page{size:A4;margin:10mm}
*{box-sizing:border-box;margin:0}
body{background:#fff;color:#000;font:12px/1.4 system-ui,sans-serif;overflow-wrap:anywhere}
main{display:grid;grid-template-columns:repeat(auto-fill,minmax(min(85mm,100%),1fr))}
article{display:flex;flex-direction:column;gap:6px;padding:5mm;border:1px dashed #666;break-inside:avoid}
h2{font-size:14px}
.row{display:flex;justify-content:space-between;gap:12px}.row>:last-child{flex:none}
.sum{margin-top:3px;padding-top:3px;border-top:1px solid;font-weight:700}
.figure{font-size:22px;font-weight:700}`;

/** A month's unpaid bills that no message has carried, in the order an officer walks. */
export async function slipsOf(
  { db, utility }: View,
  period: Period,
): Promise<{ count: number; page: string }> {
  const rows = await db
    .selectFrom('bills')
    .innerJoin('customers', 'customers.id', 'bills.customerId')
    .innerJoin('standings', 'standings.customerId', 'bills.customerId')
    .leftJoin('readings', 'readings.id', 'bills.readingId')
    .selectAll('bills')
    .select(['name', 'customerNo', 'address', 'balance', 'previousValue', 'value', 'carriedM3'])
    .where('bills.period', '=', period)
    .where('sendStatus', 'in', ['not_sent', 'failed'])
    .where('remaining', '>', 0)
    .where('erasedAt', 'is', null)
    .orderBy('walkingKey')
    .execute();

  const slips = rows.map(({ previousValue, value, carriedM3, ...bill }) => {
    const reading =
      value === null ? undefined : { previousValue: previousValue ?? 0, value, carriedM3: carriedM3 ?? 0 };
    return html`<article>
      <p>${utility.name} · Tagihan air ${formatPeriods(bill.coversFrom, bill.period, 'id')}</p>
      <div>
        <h2>${bill.name} (${bill.customerNo})</h2>
        <p>${bill.address}</p>
      </div>
      <p class="figure">${formatRupiah(bill.balance)}</p>
      <p>Pemakaian: ${usageInWords(bill, reading)}</p>
      ${lineList(bill, bill.balance)}
      <p>Jatuh tempo ${formatDay(bill.dueDate, 'id')}. Slip ini bukan bukti pembayaran.</p>
    </article>`;
  });
  const title = `Slip tagihan ${formatPeriod(period, 'id')}`;
  return {
    count: slips.length,
    page: documentOf({ title, style: SLIP_STYLE, body: html`<main>${slips}</main>` }),
  };
}
