import type { Language } from '@core/period';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';

type CsvValue = string | number | null;

/** A spreadsheet splits columns on its language's list separator; Indonesian keeps the comma for decimals. */
const SEPARATORS: Record<Language, string> = { id: ';', en: ',' };

/** Without it Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A `YYYY-MM-DD` day, which is meant to be read as a date. */
export class CsvDate {
  constructor(readonly text: string) {}
}

export type CsvRow = (CsvValue | CsvDate)[];
type Batches = AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;

/** Text that a spreadsheet would turn into a number, a date or a truth value, and that is harmless in a formula. */
const CONVERTIBLE = /^(?=.*\d)([a-z]{2,9}\.?[ /-]?|[ $+(.,-]*)\d[\w .,:/%()+-]*$|^(true|false|benar|salah)$/i;
const PLAIN_WORDS = /^(?!rp|idr|jan|feb|mar|apr|me[iy]|may|ju[nl]|a[gu]|sep|o[ck]t|no[pv]|de[cs])[a-z]{2}/i;
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
/** Excel refuses a longer text constant in a formula. */
const MAX_CONSTANT_LENGTH = 255;

function protect(value: CsvValue | CsvDate): CsvValue {
  if (value instanceof CsvDate) return value.text;
  if (typeof value !== 'string') return value;
  const isConvertible = value.length <= MAX_CONSTANT_LENGTH && CONVERTIBLE.test(value);
  if (isConvertible && !(/\d/.test(value) && PLAIN_WORDS.test(value))) return `="${value}"`;
  return FORMULA.test(value) ? `'${value}` : value;
}

/**
 * Streams batches of rows as a CSV file that opens right in a spreadsheet of that language: numbers
 * stay numbers, and text such as 0012, +62812… or =SUM(A1) stays text.
 */
export function csvStream(language: Language, batches: Batches): Readable {
  return Readable.from(chunks(language, batches), { objectMode: false });
}

async function* chunks(language: Language, batches: Batches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  // Some spreadsheets split on either separator, so text that holds one is always quoted.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[,;\t]/.test(value);
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    const values = rows.map((row) => row.map(protect));
    yield `${Papa.unparse(values, { delimiter: SEPARATORS[language], quotes })}\r\n`;
    // SQLite answers within the same turn of the event loop, so other requests need this pause.
    await setImmediate();
  }
}
