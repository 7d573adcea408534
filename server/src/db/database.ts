import { Kysely, type CompiledQuery, type Dialect, type OperationNode } from 'kysely';
import type { Tables } from './tables';

/** Rows for one table. Every row has the keys of the first. */
export interface Batch {
  table: string;
  columns: string[];
  rows: readonly Record<string, unknown>[];
  utilityId: string;
  /** An `on conflict` clause, or nothing. */
  conflict: string;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Driver {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** How many customers long work takes at once. SQLite holds up every call meanwhile, PostgreSQL only writes. */
  chunkSize: number;
  adaptSchema(script: string): string;
  /** Tells the planner that a filter, the one on the utility, leaves many rows. */
  unselective(condition: OperationNode): OperationNode;
  /** The quickest way to insert many rows. */
  insertBatch(batch: Batch): CompiledQuery;
}

export interface Database {
  driver: Driver;
  /** Sees every utility. Only for finding out whose work something is: sign-in, webhooks, jobs. */
  unscoped: Kysely<Tables>;
}

export function openDatabase(driver: Driver): Database {
  return { driver, unscoped: new Kysely<Tables>({ dialect: driver.dialect }) };
}

export function quoted(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}
