import type { CustomerForm } from '@core/api/customers';
import { addMonths, type Period } from '@core/period';
import { lastDuePeriod } from '@server/features/billing/due-runs';
import { addCustomers } from '@server/features/customers/save-customers';
import { scopeOf, type Scope } from '@server/scope';
import { Client } from '@server/testing/client';
import { startServerProcess, type ServerProcess } from '@server/testing/server-process';
import { openTestServer } from '@server/testing/test-server';
import { Village } from '@server/testing/village';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

type Env = Record<string, string>;

/** Storage that holds a village, with no server on it. */
export interface Stage {
  env: Env;
  utilityId: string;
  tariffId: string;
  token: string | null;
  customerIds: string[];
  /** The months whose runs are due as soon as a server starts, oldest first. */
  missedPeriods: Period[];
}

export interface StageOptions {
  customers: number;
  missedMonths?: number;
  each?: (index: number) => Partial<CustomerForm>;
  storage?: Env;
}

/** A restarted server has the real time again, so a stage is set relative to that. */
export async function setStage({ customers, missedMonths = 0, each, storage }: StageOptions): Promise<Stage> {
  const now = new Date();
  const lastDue = lastDuePeriod(now, 'Asia/Jakarta');
  const missedPeriods = Array.from({ length: missedMonths }, (_, index) =>
    addMonths(lastDue, index + 1 - missedMonths),
  );
  const server = await openTestServer(storage);
  const village = await Village.open(server.app, { now: missedPeriods[0] ? `${missedPeriods[0]}-25` : null });
  const { utilityId, tariffId } = village;

  const forms = Array.from({ length: customers }, (_, index) => {
    const number = String(index).padStart(5, '0');
    const contact = { name: `Contoh ${number}`, whatsapp: `+62812000${number}`, address: 'Krajan' };
    return {
      id: randomUUID(),
      customerNo: number,
      meterNo: number,
      tariffId,
      initialReading: 120,
      ...contact,
      ...each?.(index),
    };
  });
  await (await scopeOf(server.services, utilityId))?.write((tx) => addCustomers(tx, forms));
  await server.close();
  const customerIds = forms.map(({ id }) => id);
  return { env: server.env, utilityId, tariffId, token: village.manager.token, customerIds, missedPeriods };
}

export type StagedServer = ServerProcess & { manager: Client };

/** The built server on that stage, killed when the test ends. */
export async function startOn({ env, token }: Stage, settings: Env = {}): Promise<StagedServer> {
  const server = await startServerProcess({ ...env, ...settings });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return { ...server, manager: new Client(server.url, token) };
}

/** Looks at what is stored, with no job running. */
export async function inspect<Result>(
  stage: Stage,
  look: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const server = await openTestServer(stage.env);
  const scope = await scopeOf(server.services, stage.utilityId);
  if (!scope) throw new Error('The utility is gone.');
  return look(scope).finally(() => server.close());
}

/** The customers whose stored balance is not their opening balance plus charges and entries, less payments. */
export async function unbalanced({ db }: Scope): Promise<string[]> {
  const gaps = new Map<string, number>();
  const lists = [
    [1, db.selectFrom('customers').select(['id as customerId', 'openingBalance as amount'])],
    [1, db.selectFrom('bills').select(['customerId', 'charge as amount'])],
    [1, db.selectFrom('entries').select(['customerId', 'amount'])],
    [-1, db.selectFrom('payments').select(['customerId', 'amount']).where('status', '=', 'succeeded')],
    [-1, db.selectFrom('standings').select(['customerId', 'balance as amount'])],
  ] as const;
  for (const [sign, query] of lists) {
    for (const { customerId, amount } of await query.execute()) {
      gaps.set(customerId, (gaps.get(customerId) ?? 0) + sign * amount);
    }
  }
  return [...gaps].filter(([, gap]) => gap !== 0).map(([customerId]) => customerId);
}
