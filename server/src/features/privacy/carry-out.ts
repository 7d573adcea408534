import type { EraseChoices, ErasureStatus } from '@core/api/privacy';
import { Refusal } from '@core/refusal';
import { scopeOf, type Scope } from '../../scope';
import type { Services } from '../../services';
import { findAnyCustomer, type StandingCustomer } from '../ledger/standings';
import { whyUnreachable } from '../messages/enqueue';
import { sendErasureNotice } from '../messages/erasure-notice';
import { findOpenRequest } from './deletion-requests';
import type { Erasure } from './erasure-log';
import { erase, hasNoAccount } from './erasures';
import { finishErasures } from './finish-erasures';

/** The steps to take for a customer as they stand now. Throws if the manager has more to decide. */
type Plan = (customer: StandingCustomer) => Erasure['kind'][];

export function stageOf({ erasedAt, name }: StandingCustomer): ErasureStatus['stage'] {
  if (!erasedAt) return 'intact';
  return name === '' ? 'erased' : 'settling';
}

/** Someone who said STOP still gets the answer to a request of their own. */
export function canBeTold(scope: Scope, customer: StandingCustomer): boolean {
  return whyUnreachable(scope, { ...customer, optedOutAt: null }) === null;
}

function planErasure(customer: StandingCustomer, { debt, keepSupplying }: EraseChoices): Erasure['kind'][] {
  const { balance } = customer.standing.account;
  const first = debt === 'write_off' && balance > 0 ? (['write_off'] as const) : [];
  if (keepSupplying) return [...first, 'contact'];
  if (balance === 0 || first.length > 0 || stageOf(customer) === 'erased') return [...first, 'customer'];
  if (debt === 'keep') return ['all_but_identity'];
  throw new Refusal(debt ? 'has_credit' : 'has_debt', { balance });
}

/** Checks, tells the resident, and only then erases. The check is repeated under the lock. */
async function carryOut(
  services: Services,
  scope: Scope,
  id: string,
  plan: Plan,
  mustTell: boolean,
): Promise<void> {
  const customer = await findAnyCustomer(scope, id);
  plan(customer);
  if (mustTell && (await sendErasureNotice(services, scope, customer)) === 'failed') {
    throw new Refusal('notice_failed');
  }
  await scope.write(async (tx) => {
    for (const kind of plan(await findAnyCustomer(tx, id))) await erase(tx, kind, id);
  });
  await finishErasures(services);
}

export function eraseOnRequest(
  services: Services,
  scope: Scope,
  id: string,
  choices: EraseChoices,
): Promise<void> {
  return carryOut(services, scope, id, (customer) => planErasure(customer, choices), !choices.toldInPerson);
}

/** Without a request from the resident this removes a mistake, and nobody is written to. */
export async function deleteOnRequest(
  services: Services,
  scope: Scope,
  id: string,
  isTold: boolean,
): Promise<void> {
  const plan: Plan = (customer) => {
    if (!hasNoAccount(customer)) throw new Refusal('has_bills');
    return ['deletion'];
  };
  await carryOut(services, scope, id, plan, !isTold && (await findOpenRequest(scope, id)) !== undefined);
}

/** Erases the name, address and customer number that were kept for a debt or credit, once it is settled. */
export async function eraseSettled(services: Services): Promise<void> {
  const settled = await services.database.unscoped
    .selectFrom('deletionRequests')
    .innerJoin('standings', 'standings.customerId', 'deletionRequests.customerId')
    .select(['standings.utilityId', 'standings.customerId'])
    .where('state', '=', 'settling')
    .where('balance', '=', 0)
    .execute();
  for (const { utilityId, customerId } of settled) {
    const scope = await scopeOf(services, utilityId);
    await scope?.write(async (tx) => {
      const { standing } = await findAnyCustomer(tx, customerId);
      if (standing.account.balance === 0) await erase(tx, 'customer', customerId);
    });
  }
}
