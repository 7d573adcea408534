import { getImportTemplate } from '@core/api/import';
import { exportBooks, exportReport, type ReportSpan, type ReportTable } from '@core/api/reports';
import type { Language } from '@core/period';

import { call } from './api';
import { shareFile } from './share';

export async function shareReport(
  name: string,
  table: ReportTable,
  span: ReportSpan,
  language: Language,
): Promise<void> {
  const content = await call(exportReport, { query: { ...span, table, language } });
  await shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
}

export async function shareBooks(name: string, language: Language): Promise<void> {
  const content = await call(exportBooks, { query: { language } });
  await shareFile({ name: `${name}.zip`, mimeType: 'application/zip', content });
}

export async function shareImportTemplate(name: string, language: Language): Promise<void> {
  const content = await call(getImportTemplate, { query: { language } });
  await shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
}
