import { accounts } from './001-accounts';
import { ledger } from './002-ledger';
import { messages } from './003-messages';
import { privacy } from './005-privacy';
import { round } from './006-round';

/** SQL that both databases run, in the order of these names. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-ledger': ledger,
  '003-messages': messages,
  '005-privacy': privacy,
  '006-round': round,
};
