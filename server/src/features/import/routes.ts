import { getImportTemplate, importCustomers } from '@core/api/import';
import { LIST_LIMITS } from '@core/customer-list';
import { readFile } from 'node:fs/promises';
import type { Feature } from '../../http/api';
import { requiredFile } from '../../http/upload';
import { csvStream } from '../reports/csv';
import { asDownload } from '../reports/download';
import { wordsIn } from '../reports/export-words';
import { importList, previewImport } from './import-list';
import { readList } from './list/read-list';

const TEMPLATE = [
  'customerNo',
  'name',
  'address',
  'whatsapp',
  'meterNo',
  'tariff',
  'lastReading',
  'arrears',
] as const;

export const customerImport: Feature = (api) => {
  api.add(
    importCustomers,
    async ({ scope, query, fields, file }) => {
      const list = await readList(await readFile(requiredFile(file).path), fields.sheet);
      return query.preview
        ? previewImport(scope, list, fields.tariffId)
        : scope.write((tx) => importList(tx, list, fields.tariffId));
    },
    { upload: { maxBytes: LIST_LIMITS.bytes, refusal: 'list_too_large' } },
  );

  api.add(getImportTemplate, ({ query: { language }, reply }) =>
    asDownload(reply, 'customer-list.csv', csvStream(language, [[TEMPLATE.map(wordsIn(language))]])),
  );
};
