import { z } from 'zod';
import { endpoint } from './endpoint';
import { email, id, period, requiredText, rupiah, text, timezone } from './fields';

export const Role = z.enum(['manager', 'officer']);
export type Role = z.infer<typeof Role>;

export const User = z.object({
  id: z.string(),
  /** Whom a session token stands for. The server signs people in itself, so this is their id. */
  authSubject: z.string(),
  utilityId: z.string().nullable(),
  name: z.string(),
  email: z.string(),
  role: Role.nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof User>;

export const Utility = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  latePenalty: z.int(),
  dueDay: z.int(),
  firstPeriod: z.string(),
  hasWhatsapp: z.boolean(),
  hasQris: z.boolean(),
  createdAt: z.string(),
});
export type Utility = z.infer<typeof Utility>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  access: 'public',
  summary: 'Send a one-time sign-in code',
  body: z.object({ email }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  access: 'public',
  summary: 'Trade a code for a session token',
  body: z.object({ email, code: requiredText(20) }),
  response: z.object({ token: z.string() }),
});

export const getSignInOptions = endpoint({
  method: 'GET',
  path: '/auth/options',
  access: 'public',
  summary: 'Where sign-in codes go on this server',
  response: z.object({ codeDelivery: z.enum(['email', 'terminal', 'demo']) }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'signedIn',
  summary: 'End this session',
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'signedIn',
  summary: 'The signed-in user and their utility',
  response: z.object({ user: User, utility: Utility.nullable(), needsSetupCode: z.boolean() }),
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'signedIn',
  summary: "Change the signed-in user's name",
  body: z.object({ name: requiredText(100) }).partial(),
  response: User,
});

const UtilityTerms = z.object({
  name: requiredText(100),
  latePenalty: rupiah,
  dueDay: z.int().min(1).max(28),
});

export const createUtility = endpoint({
  method: 'POST',
  path: '/utilities',
  access: 'signedIn',
  summary: 'Create a utility and become its manager',
  body: UtilityTerms.extend({
    id,
    timezone: timezone.default('Asia/Jakarta'),
    latePenalty: UtilityTerms.shape.latePenalty.default(0),
    dueDay: UtilityTerms.shape.dueDay.default(20),
    firstPeriod: period.optional(),
    managerName: text(100).optional(),
    setupCode: text(40).optional(),
  }),
  response: Utility,
  status: 201,
});

export const updateUtility = endpoint({
  method: 'PATCH',
  path: '/utility',
  access: 'manager',
  summary: "Change the utility's name, late penalty or due day",
  body: UtilityTerms.partial(),
  response: Utility,
});

export const inviteUser = endpoint({
  method: 'POST',
  path: '/users',
  access: 'manager',
  summary: 'Invite someone by e-mail',
  body: z.object({ id, email, name: requiredText(100), role: Role }),
  response: User,
  status: 201,
});
