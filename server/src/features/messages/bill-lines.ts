import { formatRupiah, formatWhole } from '@core/money';
import { priceLines, type Prices } from '@core/tariff';
import type { Row } from '../../db/tables';

export interface BillLine {
  label: string;
  amount: number;
}

/**
 * A bill as a resident reads it, in a message, on its page or on a slip.
 * The lines add up to what the customer owes today, whatever has happened since the bill was issued.
 */
export function billLines(bill: Row<'bills'>, balance: number): BillLine[] {
  const { blocks } = JSON.parse(bill.tariff) as Prices;
  const water = priceLines(blocks, bill.usageM3).map(({ m3, pricePerM3, amount }) => ({
    label: `Air ${formatWhole(m3)} m³ × ${formatRupiah(pricePerM3)}`,
    amount,
  }));
  const since = balance - bill.total;
  const others = [
    { label: 'Biaya admin', amount: bill.adminFee },
    { label: 'Denda', amount: bill.penaltyAmount },
    { label: 'Tunggakan', amount: bill.arrearsAmount - bill.penaltyAmount },
    { label: since < 0 ? 'Sudah dibayar atau dipotong' : 'Tagihan lain', amount: since },
  ];
  return [...water, ...others.filter(({ amount }) => amount !== 0)];
}

export type MeterFigures = Pick<Row<'readings'>, 'previousValue' | 'value' | 'carriedM3'>;

/** `15 m³ (meter 120 → 135)` */
export function usageInWords(bill: Row<'bills'>, reading: MeterFigures | undefined): string {
  if (bill.basis === 'not_read') return 'meter belum dicatat, air dihitung pada tagihan berikutnya';
  const usage = `${formatWhole(bill.usageM3)} m³`;
  if (!reading) return usage;
  const carried =
    reading.carriedM3 > 0 ? `, ditambah ${formatWhole(reading.carriedM3)} m³ dari meter lama` : '';
  return `${usage} (meter ${formatWhole(reading.previousValue)} → ${formatWhole(reading.value)}${carried})`;
}

/** `Rp40.000`, or that nothing is owed. */
export function balanceInWords(balance: number): string {
  if (balance > 0) return formatRupiah(balance);
  return balance === 0 ? 'Rp0 (lunas)' : `Rp0 (lunas, kelebihan bayar ${formatRupiah(-balance)})`;
}
