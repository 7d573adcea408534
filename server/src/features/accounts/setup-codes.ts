import { randomInt } from 'node:crypto';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
import { DAY_MS } from '../channels/time';
import { issueTicket, spendTicket, type Db } from './secrets';

/** Without the characters that are mistaken for one another. Twelve of them are too many to guess. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function needsSetupCode({ standIns, settings }: Services, user: Row<'users'>): boolean {
  return !standIns && user.utilityId === null && !settings.ALLOWED_MANAGERS.includes(user.email ?? '');
}

/** Whoever can read the server's terminal decides who may create a utility. */
export async function printSetupCode(db: Db): Promise<void> {
  const code = Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  await issueTicket(db, 'setup', code, DAY_MS);
  console.log(`Set-up code, to create one utility within a day: ${code.replace(/(.{4})(?=.)/g, '$1-')}`);
}

export function spendSetupCode(db: Db, typed: string): Promise<boolean> {
  return spendTicket(db, 'setup', typed.toUpperCase().replace(/[\s-]/g, ''));
}
