import type { Generated } from 'kysely';

/** SQLite has no booleans, so neither database is given any. */
export type Flag = 0 | 1;

/** JSON kept as text, which both databases hand back unchanged. */
export type JsonText = string;

/** A row of one utility. A scope fills this in and filters by it. */
export interface Owned {
  utilityId: Generated<string>;
}

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
