import { z } from 'zod';
import { Role, User } from './accounts';
import { endpoint } from './endpoint';
import { pageOf, paging, requiredText } from './fields';

export const StaffMember = User.extend({
  /** Invited, and not signed in yet. */
  isInvited: z.boolean(),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const listUsers = endpoint({
  method: 'GET',
  path: '/users',
  access: 'manager',
  summary: "The utility's managers and officers, and those invited",
  query: paging,
  response: pageOf(StaffMember),
});

export const updateUser = endpoint({
  method: 'PATCH',
  path: '/users/:id',
  access: 'manager',
  summary: 'Set a role, deactivate or reactivate',
  body: z.object({ name: requiredText(100), role: Role, active: z.boolean() }).partial(),
  response: StaffMember,
});
