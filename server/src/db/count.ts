import { sql, type SelectQueryBuilder } from 'kysely';

export async function countOf<Tables, Name extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Name, object>,
): Promise<number> {
  const result = await rows.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (result as { count: number }).count;
}
