import type { Period } from '@core/period';
import { Refusal } from '@core/refusal';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';
import { v7 as newId } from 'uuid';
import { countOf } from '../../db/count';
import type { Row } from '../../db/tables';
import type { Scope, Tx, View } from '../../scope';
import { billCustomers } from './bill-customers';

export interface RunContext {
  log: Logger;
  stopping: AbortSignal;
}

function findRun({ db }: View, period: Period): Promise<Row<'billingRuns'> | undefined> {
  return db.selectFrom('billingRuns').selectAll().where('period', '=', period).executeTakeFirst();
}

async function beginRun(tx: Tx, period: Period): Promise<Row<'billingRuns'>> {
  const count = await countOf(tx.db.selectFrom('customers').where('status', '=', 'active'));
  return tx.db
    .insertInto('billingRuns')
    .values({
      id: newId(),
      period,
      status: 'running',
      cursor: '',
      customersDone: 0,
      customersTotal: count,
      startedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function finishRun(tx: Tx, runId: string): Promise<void> {
  const failure = await tx.db
    .selectFrom('runFailures')
    .select('code')
    .where('runId', '=', runId)
    .executeTakeFirst();
  await tx.db
    .updateTable('billingRuns')
    .set((eb) => ({
      status: failure ? 'error' : 'done',
      finishedAt: tx.now,
      customersTotal: eb.ref('customersDone'),
    }))
    .where('id', '=', runId)
    .execute();
}

/**
 * Takes the customers after the run's cursor and moves the cursor past them, all in one transaction. So a crash
 * loses at most the chunk in hand, and two servers working on one run never take the same customer.
 * Says whether there may be more.
 */
async function takeChunk(
  tx: Tx,
  period: Period,
  size: number,
  work: (run: Row<'billingRuns'>, first: string, last: string) => Promise<unknown>,
): Promise<boolean> {
  if (tx.utility.closedAt) return false;
  const run = (await findRun(tx, period)) ?? (await beginRun(tx, period));
  if (run.status !== 'running') return false;
  const next = tx.db
    .selectFrom('customers')
    .select('id')
    .where('status', '=', 'active')
    .where('id', '>', run.cursor)
    .orderBy('id')
    .limit(size);
  const { first, last, count } = await tx.db
    .selectFrom(next.as('next'))
    .select(({ fn }) => [
      fn.min('id').as('first'),
      fn.max('id').as('last'),
      fn.countAll<number>().as('count'),
    ])
    .executeTakeFirstOrThrow();
  if (count > 0) {
    await work(run, first, last);
    await tx.db
      .updateTable('billingRuns')
      .set({ cursor: last, customersDone: run.customersDone + count })
      .where('id', '=', run.id)
      .execute();
  }
  if (count < size) await finishRun(tx, run.id);
  return count === size;
}

/** Begins or resumes a month's run. A chunk that fails is halved until the customer at fault stands alone. */
export async function runMonth(scope: Scope, period: Period, { log, stopping }: RunContext): Promise<void> {
  let size = scope.chunkSize;
  let hasMore = true;
  while (hasMore && !stopping.aborted) {
    const attempt = { customerId: '' };
    try {
      hasMore = await scope.write((tx) =>
        takeChunk(tx, period, size, (_run, first, last) => {
          attempt.customerId = first;
          return billCustomers(tx, period, { first, last });
        }),
      );
      size = Math.min(scope.chunkSize, size * 2);
    } catch (err) {
      if (size > 1) {
        size = Math.ceil(size / 2);
        continue;
      }
      log.error({ err, period }, 'A customer could not be billed');
      // If the database is at fault rather than the customer, this fails too, and the run resumes later.
      const code = err instanceof Refusal ? err.code : 'internal';
      hasMore = await scope.write((tx) =>
        takeChunk(tx, period, 1, (run, customerId) =>
          customerId === attempt.customerId
            ? tx.insertMany('runFailures', [{ runId: run.id, customerId, code }])
            : billCustomers(tx, period, { first: customerId, last: customerId }),
        ),
      );
    }
    await nextTurn();
  }
}

/** Tries again the customers that a finished run could not bill, and no one else. */
export async function retryFailures(scope: Scope, period: Period, { log }: RunContext): Promise<void> {
  const run = await findRun(scope, period);
  if (run?.status !== 'error') return;
  const failures = await scope.db
    .selectFrom('runFailures')
    .select('customerId')
    .where('runId', '=', run.id)
    .execute();
  for (const { customerId } of failures) {
    await scope
      .write(async (tx) => {
        const claimed = await tx.db
          .deleteFrom('runFailures')
          .where('runId', '=', run.id)
          .where('customerId', '=', customerId)
          .returning('code')
          .executeTakeFirst();
        if (claimed) await billCustomers(tx, period, { first: customerId, last: customerId });
        await finishRun(tx, run.id);
      })
      .catch((err: unknown) => log.error({ err, period }, 'A customer could not be billed'));
    await nextTurn();
  }
}
