import { getBill, listBills, repriceBills, voidBill } from '@core/api/bills';
import { previewOf } from '@core/api/endpoint';
import { period as periodSchema } from '@core/api/fields';
import { getRun, listRuns, startRun } from '@core/api/runs';
import { Refusal } from '@core/refusal';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { billInDetail, billsPage } from './bill-queries';
import { runAllDue, runThrough } from './due-runs';
import { previewRepricing, repriceUnpaid } from './reprice-bills';
import { retryFailures } from './run-month';
import { describeRun, runInDetail, runsPage } from './run-queries';
import { voidNotRead } from './void-bill';

export const billing: Feature = (api, services) => {
  const { jobs, log } = services;
  jobs.add({ name: 'runs', everyMs: 5_000, run: (stopping) => runAllDue(services, stopping) });

  api.add(listBills, ({ scope, query }) => billsPage(scope, query));
  api.add(getBill, ({ scope, params }) => billInDetail(scope, params.id));
  api.addWithPreview(voidBill, (tx, { params, body }) => voidNotRead(tx, params.id, body.reason));
  api.add(repriceBills, async ({ scope, body }) => ({ repriced: await repriceUnpaid(scope, body) }));
  api.add(previewOf(repriceBills), ({ scope, body }) => previewRepricing(scope, body));

  api.add(listRuns, ({ scope, query }) => runsPage(scope, query));
  api.add(getRun, ({ scope, params }) =>
    runInDetail(scope, found(periodSchema.safeParse(params.period).data)),
  );

  api.add(startRun, async ({ scope, body: { period } }) => {
    if (period >= scope.thisMonth) throw new Refusal('period_open', { field: 'period' });
    if (period < scope.utility.firstPeriod) throw new Refusal('before_first_period', { field: 'period' });
    const context = { log, stopping: jobs.stopping };
    await retryFailures(scope, period, context);
    await runThrough(scope, period, context);
    return describeRun(scope, period);
  });
};
