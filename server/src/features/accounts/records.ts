import type { User, Utility } from '@core/api/accounts';
import type { Row } from '../../db/tables';

export function toUser(row: Row<'users'>): User {
  return { ...row, email: row.email ?? '', active: row.active === 1 };
}

export function toUtility(row: Row<'utilities'>): Utility {
  return { ...row, hasWhatsapp: row.hasWhatsapp === 1, hasQris: row.hasQris === 1 };
}
