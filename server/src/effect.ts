import type { Effect } from '@core/api/endpoint';
import { sum } from '@core/money';
import type { Scope, Tx } from './scope';

/** Carries a preview's result out of the transaction, which throwing rolls back. */
class Previewed extends Error {
  constructor(readonly effect: Effect) {
    super('preview');
  }
}

/** Does an action, notes what it did to balances, and undoes it. So a preview cannot differ from the real thing. */
export async function effectOf(scope: Scope, action: (tx: Tx) => Promise<unknown>): Promise<Effect> {
  try {
    return await scope.write(async (tx) => {
      await action(tx);
      const balances = [...tx.balances.values()];
      throw new Previewed({
        customers: balances.length,
        balanceBefore: sum(balances, (balance) => balance.before),
        balanceAfter: sum(balances, (balance) => balance.after),
      });
    });
  } catch (error) {
    if (error instanceof Previewed) return error.effect;
    throw error;
  }
}
