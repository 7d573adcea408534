import type { InputOf } from '@core/api/endpoint';
import type { takeCash } from '@core/api/payments';
import type { createReading } from '@core/api/readings';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerProcess } from '@server/testing/server-process';

/** For `expect.poll` and `vi.waitFor`, on a machine that may be very busy. */
export const PATIENTLY = { timeout: 60_000, interval: 20 };

export function cashFrom(customerId: string, amount: number): InputOf<typeof takeCash, 'body'> {
  return { id: randomUUID(), customerId, amount, method: 'cash', paidAt: new Date().toISOString() };
}

export function readingOf(customerId: string, value: number): InputOf<typeof createReading, 'body'> {
  return {
    id: randomUUID(),
    customerId,
    value,
    source: 'manual',
    note: 'Contoh',
    takenAt: new Date().toISOString(),
  };
}

/** `kill -9` at some moment in the next so many milliseconds. */
export async function killWithin(server: ServerProcess, milliseconds: number): Promise<void> {
  await sleep(randomInt(milliseconds));
  await server.stop('SIGKILL');
}
