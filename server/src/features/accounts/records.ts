import type { Utility } from '@core/api/accounts';
import type { StaffMember } from '@core/api/staff';
import type { Row } from '../../db/tables';

export function toUser(row: Row<'users'>): StaffMember {
  return {
    ...row,
    authSubject: row.id,
    email: row.email ?? row.invitedEmail ?? '',
    active: row.active === 1,
    isInvited: row.invitedEmail !== null,
  };
}

export function toUtility(row: Row<'utilities'>): Utility {
  return { ...row, hasWhatsapp: row.hasWhatsapp === 1, hasQris: row.hasQris === 1 };
}
