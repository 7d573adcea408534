import { Refusal } from '@core/refusal';
import { createHash } from 'node:crypto';
import type { Tx } from './scope';

/** A retry from a phone's queue may differ in these. */
const MAY_DIFFER = new Set(['queued', 'photoKey', 'onBehalfOf']);

function fingerprintOf(kind: string, request: object): string {
  const stated = Object.entries(request)
    .filter(([name, value]) => !MAY_DIFFER.has(name) && value !== undefined && value !== null)
    .sort(([first], [second]) => (first < second ? -1 : 1));
  return createHash('sha256')
    .update(JSON.stringify([kind, stated]))
    .digest('base64url');
}

/**
 * The first step of every create. The same request again is `duplicate`, which clients take for success;
 * the same id with anything else is `id_conflict`. If a later rule refuses, the claim is rolled back too.
 */
export async function claimId(
  tx: Pick<Tx, 'db'>,
  kind: string,
  request: { id: string },
  customerId?: string,
): Promise<void> {
  const { id } = request;
  const fingerprint = fingerprintOf(kind, { ...request, customerId });
  const claimed = await tx.db
    .insertInto('requests')
    .values({ id, fingerprint, customerId: customerId ?? null })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (claimed) return;
  const first = await tx.db
    .selectFrom('requests')
    .select('fingerprint')
    .where('id', '=', id)
    .executeTakeFirst();
  const isSame = first !== undefined && (first.fingerprint ?? fingerprint) === fingerprint;
  throw new Refusal(isSame ? 'duplicate' : 'id_conflict');
}
