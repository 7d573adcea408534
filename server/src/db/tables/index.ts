import type { Selectable } from 'kysely';
import type { AccountTables, SharedTables } from './accounts';
import type { LedgerTables } from './ledger';
import type { MessageTables } from './messages';
import type { PrivacyTables } from './privacy';
import type { RoundTables } from './round';

/** The tables that a scope can reach, each filtered to one utility. */
export type UtilityTables = AccountTables & PrivacyTables & LedgerTables & RoundTables & MessageTables;

export type Tables = UtilityTables & SharedTables;

export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
