import { z } from 'zod';
import { SendStatus } from './bills';
import { CustomerLabel } from './customers';
import { endpoint } from './endpoint';
import { pageOf, paging, period } from './fields';

export const BillingRun = z.object({
  /** Null for a month whose run has not begun. */
  id: z.string().nullable(),
  utilityId: z.string(),
  period: z.string(),
  status: z.enum(['scheduled', 'running', 'done', 'error']),
  /** Its time has passed and it is not done, so a manager can run it now. */
  isMissed: z.boolean(),
  /** All of the month's bills that are not void, whether a reading or the run issued them. */
  billCount: z.int(),
  failedSends: z.int(),
  sends: z.record(SendStatus, z.int()),
  customersDone: z.int(),
  customersTotal: z.int(),
  dueAt: z.string(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
});
export type BillingRun = z.infer<typeof BillingRun>;

export const listRuns = endpoint({
  method: 'GET',
  path: '/billing-runs',
  access: 'manager',
  summary: 'Runs that have begun or were missed, newest first, and the one to come',
  query: paging,
  response: pageOf(BillingRun).extend({ upcoming: BillingRun }),
});

export const getRun = endpoint({
  method: 'GET',
  path: '/billing-runs/:period',
  access: 'manager',
  summary: "One month's run, with the customers it could not bill",
  response: BillingRun.extend({ failures: z.array(z.object({ customer: CustomerLabel, code: z.string() })) }),
});

export const startRun = endpoint({
  method: 'POST',
  path: '/billing-runs',
  access: 'manager',
  summary: 'Run a missed month now. A month that is done is left alone',
  body: z.object({ period }),
  response: BillingRun,
});
