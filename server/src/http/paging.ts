import type { Page, Paging } from '@core/api/fields';
import type { SelectQueryBuilder } from 'kysely';

function toPage<Item>(itemsAndOneMore: Item[], { limit, cursor }: Paging): Page<Item> {
  const next = itemsAndOneMore.length > limit ? String(Number(cursor ?? 0) + limit) : null;
  return { items: itemsAndOneMore.slice(0, limit), next };
}

/** One page of a query, which must have a complete order. */
export async function queryPage<Tables, Name extends keyof Tables, Found, Item>(
  query: SelectQueryBuilder<Tables, Name, Found>,
  paging: Paging,
  toItem: (row: Found) => Item,
): Promise<Page<Item>> {
  const rows = await query
    .limit(paging.limit + 1)
    .offset(Number(paging.cursor ?? 0))
    .execute();
  return toPage((rows as Found[]).map(toItem), paging);
}

/** One page of a list that is already in memory. */
export function slicePage<Item>(items: readonly Item[], paging: Paging): Page<Item> {
  const start = Number(paging.cursor ?? 0);
  return toPage(items.slice(start, start + paging.limit + 1), paging);
}
