import Papa from 'papaparse';
import {
  type Cell,
  MAX_COLUMNS,
  refuseIfTooManyRows,
  type Row,
  type Sheet,
  tidy,
  UnusableFile,
} from './sheet';

const SEPARATORS = [';', '\t', ',', '|'];
const SAMPLE_CHARACTERS = 20_000;

/** Excel hides this line, so it takes no row number. */
const SEPARATOR_LINE = /^"?sep=.{1,2}\n/i;

/** What an undecodable byte becomes. It is refused where it stands, which names its row and column. */
export const UNDECODABLE = '\uFFFD';

/**
 * Reads separated text. Title lines mislead a count of separators, so the caller, who knows what a
 * header looks like, scores the file's start under each one.
 */
export function readCsv(bytes: Uint8Array, score: (rows: Row[]) => number): Sheet {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  if (sample.includes('\0')) {
    // UTF-16 has a zero byte beside every Latin letter; so has a photo or a PDF, but not from its start.
    throw new UnusableFile({
      code: /^\uFFFD*(\0?[^\0]\0){4}/.test(sample) ? 'not_utf8' : 'unreadable_file',
      row: 1,
    });
  }
  const scores = SEPARATORS.map((separator) => score(split(sample, separator).rows));
  const { rows, brokenRow } = split(text, SEPARATORS[scores.indexOf(Math.max(...scores))]);
  if (brokenRow !== undefined) throw new UnusableFile({ code: 'broken_quote', row: brokenRow });
  return { rows, merges: [] };
}

function split(text: string, delimiter: string | undefined): { rows: Row[]; brokenRow?: number } {
  const rows: Row[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  // A space after the separator would hide an opening quote from the parser.
  const spaced = new RegExp(`([${delimiter}]) +(?="[^"\\n]*" *(?:[${delimiter}]|$))`, 'gm');
  Papa.parse<string[]>(text.replace(spaced, '$1'), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      number += 1;
      if (errors.length > 0) {
        brokenRow = number;
        parser.abort();
      }
      if (data.every((field) => field === '')) return;
      const cells = data.slice(0, MAX_COLUMNS).map(toCell);
      if (cells.some(Boolean)) refuseIfTooManyRows(rows.push({ number, cells, width: data.length }));
    },
  });
  return { rows, brokenRow };
}

/** `="0012"` is how a CSV file tells a spreadsheet to keep text as it is. */
function toCell(field: string): Cell | undefined {
  const text = tidy(field).replace(/^="(.*)"$/, '$1');
  return text === '' ? undefined : { text };
}
