import { exactRupiah, sum } from './money';

export interface TariffBlock {
  /** Null for the last block, which has no end. */
  upToM3: number | null;
  pricePerM3: number;
}

/** What a bill keeps of its tariff, so that later price changes leave it alone. */
export interface Prices {
  name: string;
  adminFee: number;
  blocks: TariffBlock[];
}

export interface PriceLine extends TariffBlock {
  /** The block starts just above this. */
  aboveM3: number;
  m3: number;
  amount: number;
}

/** Splits the water over the blocks in order. Blocks that it does not reach have no line. */
export function priceLines(blocks: readonly TariffBlock[], usageM3: number): PriceLine[] {
  const lines: PriceLine[] = [];
  let aboveM3 = 0;
  for (const { upToM3, pricePerM3 } of blocks) {
    const m3 = Math.min(usageM3, upToM3 ?? usageM3) - aboveM3;
    if (m3 <= 0) break;
    lines.push({ aboveM3, upToM3, pricePerM3, m3, amount: m3 * pricePerM3 });
    aboveM3 += m3;
  }
  return lines;
}

export function priceUsage(blocks: readonly TariffBlock[], usageM3: number): number {
  return exactRupiah(sum(priceLines(blocks, usageM3), (line) => line.amount));
}
