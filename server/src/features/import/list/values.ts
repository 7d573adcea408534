import type { ListProblemCode } from '@core/customer-list';
import { parseWhole } from '@core/money';
import { toE164 } from '@core/phone';
import { UNDECODABLE } from '../file/read-csv';
import type { Cell } from '../file/sheet';
import { MONTH_NAME } from './headings';

/** Why a cell cannot be used. A value, not an exception, since a file may hold 50,000 of them. */
export class Fault {
  constructor(readonly code: ListProblemCode) {}
}

export type Status = 'active' | 'inactive' | 'disconnected';

const NOTHING = /^(rp\.? ?)?[-–—_.]+$|^(nihil|kosong|(tidak|tdk|belum|blm) (ada|punya)|n\/a|none)$/i;
const FAILED_FORMULA = /^(#(REF!|VALUE!|DIV\/0!|N\/A|NAME\?|NUM!|NULL!|#+)|Err:\d+)$/;
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
/** What "01/02" is saved as once a spreadsheet has taken it for a date. */
const SHORT_DATE = new RegExp(`^(\\d{1,2}-(${MONTH_NAME})(-\\d{2,4})?)$`, 'i');
/** A spreadsheet keeps 15 digits of a number and writes zeros for the rest. */
const FIRST_ROUNDED_NUMBER = 1e15;

export function isNothing(cell: Cell | undefined): boolean {
  return cell === undefined || (cell.number === undefined && NOTHING.test(cell.text));
}

function damage(cell: Cell): Fault | undefined {
  if (cell.isError || FAILED_FORMULA.test(cell.text)) return new Fault('formula_error');
  if (cell.text.includes(UNDECODABLE)) return new Fault('not_utf8');
  if (cell.isDate || SHORT_DATE.test(cell.text)) return new Fault('became_date');
  if (SCIENTIFIC.test(cell.text) || (cell.number ?? 0) >= FIRST_ROUNDED_NUMBER)
    return new Fault('scientific_number');
  return undefined;
}

/** Text as it is shown, without the apostrophe that marks digits or a formula as text. */
export function readText(cell: Cell | undefined): string | Fault {
  if (!cell || isNothing(cell)) return '';
  return damage(cell) ?? cell.text.replace(/^'(?=[\d=+\-@])/, '');
}

/** An empty string when the customer has no phone. */
export function readPhone(cell: Cell | undefined): string | Fault {
  const text = readText(cell);
  if (text instanceof Fault || text === '') return text;
  const digits = cell?.number === undefined ? text.replace(/^(\d{9,})[.,]0+$/, '$1') : String(cell.number);
  if (/^0+$/.test(digits)) return '';
  // 6.28123E+12, saved once more as a workbook, is a plausible number that belongs to a stranger.
  if (cell?.number !== undefined && /^(62)?8\d*0{7}$/.test(digits)) return new Fault('scientific_number');
  return toE164(digits) ?? new Fault('bad_phone');
}

/** A meter reading or another count; undefined when the cell is empty. */
export function readCount(cell: Cell | undefined): number | undefined | Fault {
  if (!cell || isNothing(cell)) return undefined;
  const count = readWhole(cell, cell.text.replace(/ ?(m[3³\uFFFD]|kubik|digit)$/i, ''));
  return typeof count === 'number' && count < 0 ? new Fault('out_of_range') : count;
}

/** A debt in rupiah. Credit is negative, written with a minus or in brackets. */
export function readDebt(cell: Cell | undefined): number | Fault {
  if (!cell || isNothing(cell) || /^(lunas|paid)$/i.test(cell.text)) return 0;
  return readWhole(
    cell,
    cell.text
      .replace(/(rp|idr|rupiah)(?![a-z])\.? ?/i, '')
      .replace(/[.,] ?[-–—=]+$/, '')
      .trim(),
  );
}

function readWhole(cell: Cell, figure: string): number | Fault {
  const fault = damage({ ...cell, text: figure });
  if (fault) return fault;
  if (cell.number !== undefined) {
    const whole = Math.round(cell.number);
    // Typed as 40.000 where the dot is a decimal point, it looks like thousands but is stored as 40.
    const looksLikeThousands = whole !== 0 && Math.abs(whole) < 1000 && /\d\.000\b/.test(figure);
    return Math.abs(cell.number - whole) > 1e-6 || looksLikeThousands
      ? new Fault('not_whole_number')
      : whole + 0;
  }
  const negative = /^[-−–] ?(.+)$|^\( ?(.+?) ?\)$/.exec(figure);
  const whole = parseWhole(negative?.[1] ?? negative?.[2] ?? figure.replace(/^['+]/, ''));
  if (whole === null) return new Fault('not_whole_number');
  return negative ? 0 - whole : whole;
}

const STATUS_WORDS: [RegExp, Status][] = [
  [/^(aktif|aktip|active|hidup|ya|yes|true)$/, 'active'],
  [/^((non|tidak|tdk)(akti[fp])?|inactive|pasif|berhenti|libur|cuti|no|false)$/, 'inactive'],
  [/^((di|ter)?(putus|cabut|segel|tutup)(sementara)?|disconnected)$/, 'disconnected'],
];

export function readStatus(cell: Cell | undefined): Status | undefined | Fault {
  if (!cell || isNothing(cell)) return undefined;
  const word = cell.text.toLowerCase().replace(/[^a-z]/g, '');
  return STATUS_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? new Fault('unknown_status');
}
