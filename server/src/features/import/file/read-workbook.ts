import { posix } from 'node:path';
import { format, isDateFormat } from 'numfmt';
import {
  type Cell,
  MAX_COLUMNS,
  refuseIfTooManyRows,
  type Row,
  type Sheet,
  tidy,
  UnusableFile,
} from './sheet';
import { openParts, type VisitPart } from './workbook-parts';

/** The formats that a workbook names by id alone, as far as they change what a list's cell means. */
const BUILT_IN_FORMATS = new Map([
  ['9', '0%'],
  ['10', '0.00%'],
  ...['14', '15', '16', '17', '22'].map((id): [string, string] => [id, 'yyyy-mm-dd']),
]);

interface Lookups {
  strings: string[];
  /** Each style's number format, by the style's position. */
  formats: (string | undefined)[];
}

/**
 * Reads the visible sheets of an xlsx file. The usual one-call readers will not do: they return a
 * failed formula as an empty cell, and 12 for a customer number that the sheet shows as 0012.
 */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const visit = await openParts(bytes);
    const listed = await listSheets(visit);
    if (listed.length === 0) throw new UnusableFile({ code: 'unreadable_file' });
    const lookups = { strings: await readStrings(visit), formats: await readFormats(visit) };
    const sheets: Sheet[] = [];
    for (const { name, path } of listed) sheets.push({ name, ...(await readSheet(visit, path, lookups)) });
    return sheets;
  } catch (error) {
    throw error instanceof UnusableFile ? error : new UnusableFile({ code: 'unreadable_file' });
  }
}

async function listSheets(visit: VisitPart): Promise<{ name: string; path: string }[]> {
  const paths = new Map<string | undefined, string>();
  await visit('xl/_rels/workbook.xml.rels', {
    open(_tag, attributes) {
      const { Id, Target } = attributes();
      if (Target) paths.set(Id, posix.resolve('/xl', Target).slice(1));
    },
  });
  const sheets: { name: string; path: string }[] = [];
  await visit('xl/workbook.xml', {
    open(tag, attributes, decode) {
      if (tag !== 'sheet') return;
      const { name = '', state = 'visible', ...rest } = attributes();
      const path = paths.get(Object.entries(rest).find(([key]) => key.endsWith(':id'))?.[1]);
      if (path && state === 'visible') sheets.push({ name: tidy(decode(name)), path });
    },
  });
  return sheets;
}

async function readStrings(visit: VisitPart): Promise<string[]> {
  const strings: string[] = [];
  let text = '';
  let inText = false;
  await visit('xl/sharedStrings.xml', {
    open: (tag) => (inText = tag === 't'),
    text: (piece) => (text += inText ? piece : ''),
    close(tag) {
      inText = false;
      if (tag !== 'si') return;
      strings.push(unescape(text));
      text = '';
    },
  });
  return strings;
}

async function readFormats(visit: VisitPart): Promise<Lookups['formats']> {
  const codes = new Map<string | undefined, string>(BUILT_IN_FORMATS);
  const formats: Lookups['formats'] = [];
  let inCellStyles = false;
  await visit('xl/styles.xml', {
    open(tag, attributes, decode) {
      if (tag === 'numFmt') codes.set(attributes().numFmtId, decode(attributes().formatCode ?? ''));
      if (tag === 'cellXfs') inCellStyles = true;
      if (tag === 'xf' && inCellStyles) formats.push(codes.get(attributes().numFmtId));
    },
    close: (tag) => (inCellStyles &&= tag !== 'cellXfs'),
  });
  // General would show a phone number as 6.28E+12 although every digit is stored.
  return formats.map((code) => (code && !/^(general|@)$|e[+-]0/i.test(code) ? code : undefined));
}

interface RawCell {
  type?: string;
  style?: string;
  value?: string;
  hasFormula?: boolean;
}

async function readSheet(visit: VisitPart, path: string, lookups: Lookups): Promise<Sheet> {
  const sheet: Sheet = { rows: [], merges: [] };
  let row: Row = { number: 0, cells: [] };
  let column = -1;
  let raw: RawCell = {};
  let inValue = false;
  await visit(path, {
    open(tag, attributes) {
      inValue = tag === 'v' || tag === 't';
      if (tag === 'c') {
        const { r, t, s } = attributes();
        column = r ? locate(r).column : column + 1;
        raw = { type: t, style: s };
      } else if (tag === 'f') {
        raw.hasFormula = true;
      } else if (tag === 'row') {
        row = { number: Number(attributes().r ?? row.number + 1), cells: [] };
        column = -1;
      } else if (tag === 'mergeCell') {
        const [from, to] = (attributes().ref ?? '').split(':').map(locate);
        if (from && to && to.row > from.row)
          sheet.merges.push({ column: from.column, firstRow: from.row, lastRow: to.row });
      }
    },
    text(text) {
      if (inValue) raw.value = (raw.value ?? '') + text;
    },
    close(tag) {
      inValue = false;
      if (tag === 'c' && column < MAX_COLUMNS) {
        const cell = toCell(raw, lookups);
        if (cell) row.cells[column] = cell;
      } else if (tag === 'row' && row.cells.length > 0) {
        refuseIfTooManyRows(sheet.rows.push(row));
      }
    },
  });
  return sheet;
}

function toCell({ type = 'n', style, value, hasFormula }: RawCell, lookups: Lookups): Cell | undefined {
  if (value === undefined) return hasFormula && type !== 'str' ? { text: '=', isError: true } : undefined;
  if (type === 'e') return { text: value, isError: true };
  if (type === 'd') return { text: value.slice(0, 10), isDate: true };
  if (type === 'b') return { text: value === '1' ? 'TRUE' : 'FALSE' };
  if (type === 'n') return toNumberCell(Number(value), lookups.formats[Number(style ?? 0)]);
  const text = type === 's' ? lookups.strings[Number(value)] : unescape(value);
  if (text === undefined) throw new UnusableFile({ code: 'unreadable_file' });
  return text === '' ? undefined : { text };
}

function toNumberCell(number: number, code: string | undefined): Cell {
  if (!code) return { text: String(number), number };
  const text = tidy(format(code, number, { throws: false, invalid: String(number) }));
  return isDateFormat(code) ? { text, isDate: true } : { text, number };
}

/** A workbook writes a line break or other control character as `_x000D_`. */
function unescape(text: string): string {
  return tidy(text.replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16))));
}

/** `C7` is column 2 of row 7. */
function locate(reference: string): { column: number; row: number } {
  let column = 0;
  let at = 0;
  for (; reference.charCodeAt(at) >= 65; at += 1) column = column * 26 + reference.charCodeAt(at) - 64;
  return { column: column - 1, row: Number(reference.slice(at)) };
}
