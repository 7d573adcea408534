import { Refusal } from '@core/refusal';
import { found } from '../../http/errors';
import type { View } from '../../scope';

export function isManager({ user }: View): boolean {
  return user?.role === 'manager';
}

/** For the parts of a staff call that only a manager may use. */
export function assertManager(view: View, field: string): void {
  if (!isManager(view)) throw new Refusal('forbidden', { field });
}

/** Whose work a reading or cash is: the caller's, or that of the officer whose queue a manager is sending. */
export async function actorId(view: View, onBehalfOf: string | undefined): Promise<string | null> {
  if (onBehalfOf === undefined || onBehalfOf === view.user?.id) return view.user?.id ?? null;
  assertManager(view, 'onBehalfOf');
  return found(await view.db.selectFrom('users').select('id').where('id', '=', onBehalfOf).executeTakeFirst())
    .id;
}

export async function staffNames({ db }: View): Promise<Record<string, string>> {
  const users = await db.selectFrom('users').select(['id', 'name', 'email']).execute();
  return Object.fromEntries(users.map(({ id, name, email }) => [id, name || (email ?? '')]));
}
