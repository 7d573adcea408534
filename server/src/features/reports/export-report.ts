import type { ReportSpan, ReportTable } from '@core/api/reports';
import type { Readable } from 'node:stream';
import { inTurns } from '../import/in-turns';
import { billedByDay, receivedByDay } from '../ledger/totals';
import { type Point, seriesOf, totalsOf } from './build-report';
import { CsvDate, type CsvRow, csvStream } from './csv';
import { debtors, totalArrears } from './debtors';
import { BILLS, type Export, type ExportTable, PAYMENTS } from './export-tables';

type Batches = AsyncGenerator<CsvRow[]>;

const FIGURES = ['billed', 'received', 'adjustments', 'refunds'] as const;
const AGES = ['oneMonth', 'twoMonths', 'threeOrMore', 'total'] as const;

async function* summary({ view, say }: Export, span: ReportSpan): Batches {
  const series = await seriesOf(view, span);
  const figures = (point: Omit<Point, 'when'>): CsvRow => FIGURES.map((figure) => point[figure]);
  yield [[say(span.by === 'day' ? 'date' : 'period'), ...FIGURES.map(say)]];
  yield series.map((point) => [span.by === 'day' ? new CsvDate(point.when) : point.when, ...figures(point)]);
  yield [[say('total'), ...figures(totalsOf(series))]];
}

async function* arrears({ view, say, who, customers }: Export): Batches {
  const owing = await debtors(view, 'total');
  yield [(['customerNo', 'name', 'address', 'whatsapp', ...AGES] as const).map(say)];
  for await (const slice of inTurns(owing)) {
    yield slice.map(({ customerId, arrears }) => {
      const { address = '', whatsapp = '' } = customers.get(customerId) ?? {};
      return [...who(customerId), address, whatsapp, ...AGES.map((age) => arrears[age])];
    });
  }
  const total = totalArrears(owing);
  yield [[say('total'), null, null, null, ...AGES.map((age) => total[age])]];
}

/** One day is in memory at a time, and no query stays open while a slow phone downloads. */
async function* dayByDay(job: Export, table: ExportTable, amounts: Promise<{ day: string }[]>): Batches {
  const days = [...new Set((await amounts).map(({ day }) => day))].sort();
  yield [table.headings.map(job.say)];
  for (const day of days) yield* inTurns(await table.rows(job, { day }));
}

const TABLES: Record<ReportTable, (job: Export, span: ReportSpan) => Batches> = {
  summary,
  arrears,
  bills: (job, { from, to }) => dayByDay(job, BILLS, billedByDay(job.view, from, to)),
  payments: (job, { from, to }) => dayByDay(job, PAYMENTS, receivedByDay(job.view, from, to)),
};

export function reportCsv(job: Export, table: ReportTable, span: ReportSpan): Readable {
  return csvStream(job.language, TABLES[table](job, span));
}
