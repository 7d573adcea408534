import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Server } from '../../server';
import { openTestServer } from '../../testing/test-server';
import { OF_ADDRESSES, OF_RESIDENTS, OF_STAFF, OF_UTILITIES } from './personal-data';

const PLAIN_EVERYWHERE = ['id', 'utilityId', 'customerId', 'createdAt'];

/** Text that says nothing about a person: ids, dates, codes from fixed lists, tariffs, and amounts as JSON. */
const PLAIN: Record<string, string> = {
  utilities: 'timezone firstPeriod closedAt',
  users: 'role erasedAt',
  sessions: 'userId expiresAt',
  passkeys: 'userId lastUsedAt',
  signInCodes: 'sentAt',
  tickets: 'hash expiresAt',
  tariffs: 'name blocks',
  customers: 'tariffId status addedIn activeSince erasedAt deletedAt',
  standings: 'flaggedBillId account',
  meters: 'state',
  events: 'type date createdBy',
  readings: 'period meterId source state reviewReasons takenBy takenAt reviewedBy reviewedAt',
  bills: 'period coversFrom basis readingId tariff penalties status sendStatus dueDate issuedOn issuedAt',
  billChanges: 'billId kind createdBy',
  payments: 'billId method gatewayRef wallet status covered receivedBy paidOn paidAt reversedAt',
  entries: 'kind paymentId billId day createdBy',
  billingRuns: 'period status cursor startedAt finishedAt',
  runFailures: 'runId code',
  messages: 'kind billId paymentId reply status problem problemCode nextAttemptAt templateAt',
  inbound: 'intent suggestedCustomerId readingId state reason refusalCode nextAttemptAt receivedAt',
  whatsappAccounts: 'consentAt',
  qrisAccounts: 'provider',
  qrCodes: 'paymentId reference providerReference qrString expiresAt nextCheckAt',
  qrisMismatches: 'kind paymentId reference dismissedAt',
  deletionRequests: 'source state requestedAt closedAt',
  erasures: 'kind subjectId erasedAt',
};

const plain = Object.entries(PLAIN).flatMap(([table, names]) =>
  names.split(' ').map((name) => `${table}.${name}`),
);
const personal = [...OF_RESIDENTS, ...OF_STAFF, ...OF_ADDRESSES, ...OF_UTILITIES].flatMap((entry) =>
  ('blank' in entry ? Object.keys(entry.blank) : entry.deleteFor).map((name) => `${entry.table}.${name}`),
);

/** Whatever is not a number may hold text. */
async function textColumns({ services }: Server) {
  const tables = await services.database.unscoped.introspection.getTables();
  return tables.flatMap((table) =>
    table.columns
      .filter(({ name, dataType }) => !/int|double|float/i.test(dataType) && !PLAIN_EVERYWHERE.includes(name))
      .map(({ name }) => `${table.name}.${name}`),
  );
}

const unclassed = (columns: string[]) =>
  columns.filter((name) => !plain.includes(name) && !personal.includes(name));

test('every text column is classed as personal or as plain', async () => {
  const columns = await textColumns(await openTestServer());
  expect(unclassed(columns), 'Add these to personal-data.ts, or to PLAIN here').toEqual([]);
  expect(plain.filter((name) => personal.includes(name) || !columns.includes(name))).toEqual([]);
});

test('a new text column is noticed', async () => {
  const server = await openTestServer();
  await sql`alter table customers add column nickname varchar(40)`.execute(server.services.database.unscoped);
  expect(unclassed(await textColumns(server))).toContain('customers.nickname');
});
