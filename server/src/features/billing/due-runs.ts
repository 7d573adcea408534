import { addMonths, dayOf, monthsBetween, periodOf, periodRange, runDueAt, type Period } from '@core/period';
import { openScope, type Scope } from '../../scope';
import type { Services } from '../../services';
import { runMonth, type RunContext } from './run-month';

/** The newest month whose run's time has come. */
export function lastDuePeriod(now: Date, timezone: string): Period {
  const lastMonth = addMonths(periodOf(dayOf(now, timezone)), -1);
  return now >= runDueAt(lastMonth, timezone) ? lastMonth : addMonths(lastMonth, -1);
}

/** Runs every unfinished month up to that one, oldest first. */
export async function runThrough(scope: Scope, through: Period, context: RunContext): Promise<void> {
  const finished = await scope.db
    .selectFrom('billingRuns')
    .select('period')
    .where('status', '!=', 'running')
    .execute();
  for (const period of periodRange(scope.utility.firstPeriod, through)) {
    if (!finished.some((run) => run.period === period)) await runMonth(scope, period, context);
  }
}

/** Finds the utilities that have a run due, on the 1st or after downtime. One's failure does not stop the rest. */
export async function runAllDue(services: Services, stopping: AbortSignal): Promise<void> {
  const { database, clock, log } = services;
  const utilities = await database.unscoped
    .selectFrom('utilities')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('billingRuns')
        .select((runs) => runs.fn.countAll<number>().as('count'))
        .whereRef('utilityId', '=', 'utilities.id')
        .where('status', '!=', 'running')
        .$asScalar()
        .as('finishedRuns'),
    )
    .where('closedAt', 'is', null)
    .execute();
  for (const { finishedRuns, ...utility } of utilities) {
    const through = lastDuePeriod(clock.now(), utility.timezone);
    if (finishedRuns > monthsBetween(utility.firstPeriod, through)) continue;
    await runThrough(openScope(services, utility), through, { log, stopping }).catch((err: unknown) =>
      log.error({ err }, 'A run was interrupted, and will resume'),
    );
  }
}
