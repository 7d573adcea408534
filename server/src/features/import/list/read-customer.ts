import type { ListField, ListPlace, ListProblem, ListProblemCode } from '@core/customer-list';
import { brief, type Cell, type Row } from '../file/sheet';
import type { Column } from './header';
import { describe, type Layout } from './layout';
import type { Table } from './tables';
import { Fault, readCount, readDebt, readPhone, readStatus, readText, type Status } from './values';

/** One row of the book. A field is undefined when the book has no column for it. */
export interface ListedCustomer {
  customerNo: string;
  name: string;
  address?: string;
  /** Empty when the book says there is none. */
  whatsapp?: string;
  meterNo?: string;
  meterDigits?: number;
  /** The tariff's name as the book has it; empty or undefined when it names none. */
  tariff?: string;
  status?: Status;
  initialReading?: number;
  openingBalance?: number;
  /** Where a field was read, for a problem that shows only later. */
  placeOf: (field: ListField) => ListPlace;
}

const DITTO = /^(-? ?["“”〃,]{1,2} ?-?|s\.?d\.?a\.?|idem|ditto)$/i;

/** Makes the reader of a table's customer rows, to be called on them from top to bottom. */
export function customerReader(
  table: Table,
  layout: Layout,
  report: (problem: ListProblem) => void,
): (row: Row) => ListedCustomer {
  const { single, address, readings } = layout;
  const carryDown = carrier(table);
  const hasExtraCells = overflowTest(table);

  return (row) => {
    const placeIn = (column: Column | undefined): ListPlace => ({
      sheet: table.sheet.name,
      row: row.number,
      ...(column && describe(column)),
    });
    const fail = (
      code: ListProblemCode,
      field: ListField,
      column: Column | undefined,
      other?: string,
    ): void => {
      const value = column && brief(row.cells[column.index]?.text ?? '');
      report({ code, field, ...placeIn(column), value, other });
    };
    function read<T>(
      field: ListField,
      parse: (cell: Cell | undefined) => T | Fault,
      column = single[field],
    ): T | undefined {
      if (!column) return undefined;
      const value = parse(
        field === 'address' || field === 'tariff' ? carryDown(row, column) : row.cells[column.index],
      );
      if (!(value instanceof Fault)) return value;
      fail(value.code, field, column);
      return undefined;
    }
    const required = (field: ListField): string => {
      const text = read(field, readText);
      if (text === '') fail('missing_value', field, single[field]);
      return text ?? '';
    };

    if (hasExtraCells(row)) report({ code: 'extra_cells', ...placeIn(undefined) });

    let initialReading: number | undefined;
    let readingColumn = readings.at(-1);
    let earlier: number | undefined;
    for (const column of readings) {
      const value = read('initialReading', readCount, column);
      if (value !== undefined) [earlier, initialReading, readingColumn] = [initialReading, value, column];
    }
    if (earlier !== undefined && initialReading !== undefined && initialReading < earlier) {
      fail('end_below_start', 'initialReading', readingColumn, String(earlier));
    }

    const parts = address.map((column) => withPrefix(column, read('address', readText, column) ?? ''));
    return {
      customerNo: required('customerNo'),
      name: required('name'),
      address: address.length > 0 ? parts.filter(Boolean).join(' ') : undefined,
      whatsapp: read('whatsapp', readPhone),
      meterNo: read('meterNo', readText),
      meterDigits: read('meterDigits', readCount),
      tariff: read('tariff', readText),
      status: read('status', readStatus),
      initialReading,
      openingBalance: read('openingBalance', readDebt),
      placeOf: (field) =>
        placeIn(
          field === 'initialReading' ? readingColumn : field === 'address' ? address[0] : single[field],
        ),
    };
  };
}

/** An unquoted 40,000 in a comma-separated line pushes every later value into the wrong column. */
function overflowTest({ header, rows }: Table): (row: Row) => boolean {
  const width = Math.max(header.row.width ?? Infinity, (header.columns.at(-1)?.index ?? 0) + 1);
  // Where every line ends with a separator, one more empty field means nothing.
  const isEven = rows.some((row) => row.width === width);
  return ({ cells, width: own = 0 }) =>
    own > width &&
    (cells.slice(width).some(Boolean) ||
      (isEven && cells.some((cell, at) => isSplitNumber(cell, cells[at + 1]))));
}

function isSplitNumber(first: Cell | undefined, second: Cell | undefined): boolean {
  return /^(rp\.? ?)?[\d.]+$/i.test(first?.text ?? '') && /^(\d{2,3}(\.00)?|-)$/.test(second?.text ?? '');
}

function withPrefix({ meaning }: Column, text: string): string {
  return meaning?.prefix && /^(\d|\w\b)/.test(text) ? `${meaning.prefix} ${text}` : text;
}

/** A hamlet or tariff is often written once, in merged cells or with ditto marks under it. */
function carrier({ sheet }: Table): (row: Row, column: Column) => Cell | undefined {
  const mergeEnds = new Map(
    sheet.merges.map(({ column, firstRow, lastRow }) => [`${column}:${firstRow}`, lastRow]),
  );
  const above = new Map<Column, { cell: Cell; mergedUntil: number }>();
  return (row, column) => {
    const cell = row.cells[column.index];
    const last = above.get(column);
    if (!cell) return last && row.number <= last.mergedUntil ? last.cell : undefined;
    if (last && DITTO.test(cell.text)) return last.cell;
    above.set(column, { cell, mergedUntil: mergeEnds.get(`${column.index}:${row.number}`) ?? 0 });
    return cell;
  };
}
