import { exportBooks, exportReport, getMyCash, getReport, listArrears } from '@core/api/reports';
import type { Feature } from '../../http/api';
import { slicePage } from '../../http/paging';
import { withLabels } from '../customers/records';
import { buildReport } from './build-report';
import { debtors } from './debtors';
import { asDownload } from './download';
import { booksZip } from './export-books';
import { reportCsv } from './export-report';
import { startExport } from './export-tables';
import { cashOf, takingsBetween } from './takings';

export const reports: Feature = (api) => {
  api.add(getReport, ({ scope, query }) => buildReport(scope, query));

  api.add(listArrears, async ({ scope, query }) => {
    const { items, next } = slicePage(await debtors(scope, query.age), query);
    const labelled = await withLabels(scope, items);
    return { items: labelled.map(({ customer, arrears }) => ({ ...customer, arrears })), next };
  });

  api.add(getMyCash, async ({ scope, caller: { user } }) => ({
    today: cashOf(await takingsBetween(scope, scope.today, scope.today), user.id),
    thisMonth: cashOf(await takingsBetween(scope, `${scope.thisMonth}-01`, scope.today), user.id),
  }));

  api.add(exportReport, async ({ scope, query: { table, language, ...span }, reply }) =>
    asDownload(reply, `${table}.csv`, reportCsv(await startExport(scope, language), table, span)),
  );

  api.add(exportBooks, async ({ scope, query, reply }) =>
    asDownload(reply, 'books.zip', booksZip(await startExport(scope, query.language))),
  );
};
