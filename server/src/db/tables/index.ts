import type { Selectable } from 'kysely';
import type { AccountTables, SharedTables } from './accounts';
import type { LedgerTables } from './ledger';
import type { MessageTables } from './messages';

/** The tables that a scope can reach, each filtered to one utility. */
export type UtilityTables = AccountTables & LedgerTables & MessageTables;

export type Tables = UtilityTables & SharedTables;

export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
