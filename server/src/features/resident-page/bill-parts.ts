import { formatRupiah } from '@core/money';
import type { Row } from '../../db/tables';
import { billLines } from '../messages/bill-lines';
import { html, type Markup } from './html';

export function detail(label: string, value: string, className = ''): Markup {
  return html`<div class="row ${className}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

/** The bill's lines, down to what they add up to. */
export function lineList(bill: Row<'bills'>, balance: number): Markup {
  const lines = billLines(bill, balance).map(({ label, amount }) => detail(label, formatRupiah(amount)));
  const sum = detail(
    balance < 0 ? 'Kelebihan bayar' : 'Sisa tagihan',
    formatRupiah(Math.abs(balance)),
    'sum',
  );
  return html`<dl>${lines}${sum}</dl>`;
}
