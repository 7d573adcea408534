import { currentValue } from '@core/meter/meter';
import { dayOf } from '@core/period';
import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { inTurns } from '../import/in-turns';
import { toStanding } from '../ledger/standings';
import { toPrices } from '../tariffs/records';
import { CsvDate, type CsvRow, csvStream } from './csv';
import { BILLS, type Export, type ExportTable, PAYMENTS } from './export-tables';
import type { Word } from './export-words';

type BookTable = ExportTable<{ customerIds: string[] }>;

/** With years of bills each, this many customers are still a small batch. */
const CUSTOMERS_AT_A_TIME = 100;

/** Headed so that the file can be imported into a new utility, with today's readings and balances. */
const CUSTOMERS: BookTable = {
  headings: [
    'customerNo',
    'name',
    'address',
    'whatsapp',
    'meterNo',
    'meterDigits',
    'tariff',
    'status',
    'lastReading',
    'openingBalance',
    'balance',
  ],
  async rows({ view, say, who }, { customerIds }) {
    const customers = await view.db
      .selectFrom('customers')
      .innerJoin('standings', 'standings.customerId', 'customers.id')
      .innerJoin('meters', 'meters.customerId', 'customers.id')
      .innerJoin('tariffs', 'tariffs.id', 'customers.tariffId')
      .selectAll('customers')
      .select(['account', 'state', 'balance', 'tariffs.name as tariffName'])
      .where('customers.id', 'in', customerIds)
      .where('deletedAt', 'is', null)
      .execute();
    return customers
      .sort((a, b) => customerIds.indexOf(a.id) - customerIds.indexOf(b.id))
      .map((customer) => [
        ...who(customer.id),
        customer.address,
        customer.whatsapp,
        customer.meterNo,
        customer.meterDigits,
        customer.tariffName,
        say(customer.status),
        currentValue(toStanding(customer.account, customer.state).meter),
        customer.openingBalance,
        customer.balance,
      ]);
  },
};

const EVENTS: BookTable = {
  headings: ['date', 'customerNo', 'name', 'kind', 'oldMeter', 'newMeter', 'by', 'note'],
  async rows({ view, say, who, staff }, { customerIds }) {
    const events = await view.db
      .selectFrom('events')
      .selectAll()
      .where('customerId', 'in', customerIds)
      .orderBy('customerId')
      .orderBy('seq')
      .execute();
    return events.map((event) => [
      new CsvDate(event.date),
      ...who(event.customerId),
      say(event.type),
      event.oldMeterFinalReading,
      event.meterStartReading,
      staff(event.createdBy),
      event.note,
    ]);
  },
};

const READINGS: BookTable = {
  headings: [
    'date',
    'period',
    'customerNo',
    'name',
    'previousValue',
    'value',
    'usage',
    'status',
    'by',
    'note',
  ],
  async rows({ view, say, who, staff }, { customerIds }) {
    const readings = await view.db
      .selectFrom('readings')
      .select([
        'takenAt',
        'period',
        'customerId',
        'previousValue',
        'value',
        'usageM3',
        'state',
        'takenBy',
        'note',
      ])
      .where('customerId', 'in', customerIds)
      .orderBy('customerId')
      .orderBy('period')
      .execute();
    return readings.map((reading) => [
      new CsvDate(dayOf(reading.takenAt, view.utility.timezone)),
      reading.period,
      ...who(reading.customerId),
      reading.previousValue,
      reading.value,
      reading.usageM3,
      say(reading.state),
      staff(reading.takenBy),
      reading.note,
    ]);
  },
};

/** Reversals are left to the payments' file, so that nothing is counted twice. */
const ENTRIES: BookTable = {
  headings: ['date', 'customerNo', 'name', 'kind', 'amount', 'by', 'note'],
  async rows({ view, say, who, staff }, { customerIds }) {
    const entries = await view.db
      .selectFrom('entries')
      .selectAll()
      .where('customerId', 'in', customerIds)
      .where('kind', '<>', 'reversal')
      .orderBy('customerId')
      .orderBy('seq')
      .execute();
    return entries.map((entry) => [
      new CsvDate(entry.day),
      ...who(entry.customerId),
      say(entry.kind),
      entry.amount,
      staff(entry.createdBy),
      entry.reason,
    ]);
  },
};

async function* byCustomers(job: Export, table: BookTable): AsyncGenerator<CsvRow[]> {
  yield [table.headings.map(job.say)];
  for await (const customerIds of inTurns([...job.customers.keys()], CUSTOMERS_AT_A_TIME)) {
    yield await table.rows(job, { customerIds });
  }
}

async function* tariffs({ view, say }: Export): AsyncGenerator<CsvRow[]> {
  yield [(['tariff', 'status', 'adminFee', 'upToM3', 'pricePerM3'] as const).map(say)];
  for (const tariff of await view.db.selectFrom('tariffs').selectAll().orderBy('name').execute()) {
    const status = say(tariff.active ? 'active' : 'inactive');
    yield toPrices(tariff).blocks.map(({ upToM3, pricePerM3 }) => [
      tariff.name,
      status,
      tariff.adminFee,
      upToM3,
      pricePerM3,
    ]);
  }
}

/** Every record of the utility but photos and messages, as a zip that is made while it is sent. */
export function booksZip(job: Export): Readable {
  const files: [Word, AsyncGenerator<CsvRow[]>][] = [
    ['customers', byCustomers(job, CUSTOMERS)],
    ['tariffs', tariffs(job)],
    ['events', byCustomers(job, EVENTS)],
    ['readings', byCustomers(job, READINGS)],
    ['bills', byCustomers(job, BILLS)],
    ['payments', byCustomers(job, PAYMENTS)],
    ['entries', byCustomers(job, ENTRIES)],
  ];
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  for (const [name, batches] of files) {
    zip.addReadStreamLazy(`${job.say(name)}.csv`, (open) => {
      // A failure must break the download: a zip that merely ends early would pass for the whole books.
      open(
        null,
        csvStream(job.language, batches).on('error', (error) => output.destroy(error)),
      );
    });
  }
  zip.end();
  return output;
}
