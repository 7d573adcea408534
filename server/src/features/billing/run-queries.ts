import type { SendStatus } from '@core/api/bills';
import type { ResponseOf } from '@core/api/endpoint';
import type { Paging } from '@core/api/fields';
import type { BillingRun, getRun, listRuns } from '@core/api/runs';
import { sum } from '@core/money';
import { addMonths, later, periodRange, runDueAt, type Period } from '@core/period';
import { slicePage } from '../../http/paging';
import type { View } from '../../scope';
import { withLabels } from '../customers/records';
import { lastDuePeriod } from './due-runs';

export async function describeRun(view: View, period: Period): Promise<BillingRun> {
  const { db, utility, now } = view;
  const run = await db.selectFrom('billingRuns').selectAll().where('period', '=', period).executeTakeFirst();
  const counts = await db
    .selectFrom('bills')
    .select((eb) => ['sendStatus', eb.fn.countAll<number>().as('count')])
    .where('period', '=', period)
    .where('status', '!=', 'void')
    .groupBy('sendStatus')
    .execute();
  const sends: Record<SendStatus, number> = { not_sent: 0, queued: 0, sent: 0, delivered: 0, failed: 0 };
  for (const { sendStatus, count } of counts) sends[sendStatus] = count;
  const dueAt = runDueAt(period, utility.timezone).toISOString();
  const blank = {
    id: null,
    status: 'scheduled',
    customersDone: 0,
    customersTotal: 0,
    startedAt: null,
    finishedAt: null,
  } as const;
  return {
    ...(run ?? blank),
    utilityId: utility.id,
    period,
    dueAt,
    isMissed: run ? run.status === 'error' : dueAt <= now && period >= utility.firstPeriod,
    billCount: sum(counts, ({ count }) => count),
    failedSends: sends.failed,
    sends,
  };
}

export async function runsPage(view: View, paging: Paging): Promise<ResponseOf<typeof listRuns>> {
  const { firstPeriod, timezone } = view.utility;
  const { newest } = await view.db
    .selectFrom('billingRuns')
    .select((eb) => eb.fn.max<string | null>('period').as('newest'))
    .executeTakeFirstOrThrow();
  const through = later(newest ?? '', lastDuePeriod(new Date(view.now), timezone));
  const { items: periods, next } = slicePage(periodRange(firstPeriod, through).reverse(), paging);
  const items: BillingRun[] = [];
  for (const period of periods) items.push(await describeRun(view, period));
  return { items, next, upcoming: await describeRun(view, later(firstPeriod, addMonths(through, 1))) };
}

export async function runInDetail(view: View, period: Period): Promise<ResponseOf<typeof getRun>> {
  const run = await describeRun(view, period);
  const failures = await view.db
    .selectFrom('runFailures')
    .select(['customerId', 'code'])
    .where('runId', '=', run.id ?? '')
    .limit(500)
    .execute();
  return { ...run, failures: await withLabels(view, failures) };
}
