import type { Tariff } from '@core/api/tariffs';
import type { Prices, TariffBlock } from '@core/tariff';
import type { Row } from '../../db/tables';
import type { View } from '../../scope';

export function toPrices({ name, adminFee, blocks }: Pick<Row<'tariffs'>, keyof Prices>): Prices {
  return { name, adminFee, blocks: JSON.parse(blocks) as TariffBlock[] };
}

export function toTariff(row: Row<'tariffs'>): Tariff {
  return { ...row, ...toPrices(row), active: row.active === 1 };
}

export async function pricesByTariff({ db }: View): Promise<Map<string, Prices>> {
  const rows = await db.selectFrom('tariffs').selectAll().execute();
  return new Map(rows.map((row) => [row.id, toPrices(row)]));
}
