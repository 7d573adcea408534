import { listCustomers } from '@core/api/customers';
import { getCustomerHistory } from '@core/api/history';
import { listInbox } from '@core/api/inbox';
import { getPhoto } from '@core/api/readings';
import { createHash } from 'node:crypto';
import { packagePath } from '../package-path';
import type { Client } from './client';

/** A filled data folder from each release, in `VERSION/data`, with what it holds in `VERSION/contents.json`. */
export const FIXTURES_FOLDER = packagePath('server', 'fixtures');

/** The stand-in clock's time when a fixture is made. */
export const FIXTURE_TIME = '2027-01-15T10:00:00+07:00';

/** What every later version must still find in a released data folder. Add to this, but take nothing away. */
export async function contentsOf(manager: Client): Promise<object> {
  const customers = [];
  const photoKeys = (await manager.call(listInbox)).items.map(({ mediaKey }) => mediaKey);
  for (const { id, name, whatsapp, balance } of (await manager.call(listCustomers)).items) {
    const { statement, bills, readings } = await manager.call(getCustomerHistory, { params: { id } });
    photoKeys.push(...readings.flatMap(({ photoKey }) => photoKey ?? []));
    customers.push({
      ...{ name, whatsapp, balance },
      statement: statement.map(({ day, kind, amount }) => `${day} ${kind} ${amount}`).join(', '),
      bills: bills.map(({ period, total, status }) => `${period} ${total} ${status}`).join(', '),
      readings: readings.map(({ period, value, state }) => `${period} ${value} ${state}`).join(', '),
    });
  }
  const photos = [];
  for (const photoKey of photoKeys) {
    const { status, bytes } = await manager.attempt(getPhoto, { params: { photoKey } });
    photos.push({ status, sha256: createHash('sha256').update(bytes).digest('hex') });
  }
  return { customers, photos };
}
