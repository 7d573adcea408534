import { boxBetween, length, pointIn, stretched, type Box, type Point } from './geometry';
import type { StripReader } from './network';
import { cut, type Pyramid } from './picture';

// These sizes, and the order of the outputs, are those of ocr-training/meter_ocr/drawing/strips.py.
const WIDTH = 208;
const HEIGHT = 40;
const WIDTH_MARGIN = 1.36;
const HEIGHT_MARGIN = 1.6;
const COLUMNS = 52;

const FEWEST_WINDOW_COLUMNS = 8;
/** When the window runs off the strip, the next crop reaches this many columns further. */
const OVERRUN_COLUMNS = 3.5;

/** What the network sees in one narrow slice of the strip. The lists are indexed by digit. */
export interface Column {
  /** Where it lies along the box that was read: -1 at its start, 1 at its end. */
  place: number;
  blank: number;
  black: number[];
  red: number[];
  /** Supposing the wheel shows that digit, the chance that it is rolling out of view. */
  leaving: number[];
  /** Likewise, that it is rolling into view. */
  arriving: number[];
}

export interface Strip {
  columns: Column[];
  /** The chance that this is a whole, upright counter with no wheel hidden. */
  whole: number;
  /** Where the network says the window really is. */
  window: Box;
}

function average(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function placeOf(position: number): number {
  return WIDTH_MARGIN * ((2 * position) / COLUMNS - 1);
}

function rowOf(output: Float32Array, row: number): number[] {
  return Array.from(output.subarray(row * COLUMNS, (row + 1) * COLUMNS));
}

function columnAt(classes: Float32Array, phases: Float32Array, column: number): Column {
  const digits = (output: Float32Array, firstRow: number): number[] =>
    Array.from({ length: 10 }, (_, digit) => output[(firstRow + digit) * COLUMNS + column]!);
  return {
    place: placeOf(column + 0.5),
    blank: classes[column]!,
    black: digits(classes, 1),
    red: digits(classes, 11),
    leaving: digits(phases, 10),
    arriving: digits(phases, 20),
  };
}

/** Fits a straight box to the columns that the network places inside the window. */
function fitWindow(box: Box, geometry: Float32Array): Box {
  const inside = rowOf(geometry, 0);
  const offsets = rowOf(geometry, 1);
  const logHeights = rowOf(geometry, 2);
  const members = inside.flatMap((share, column) => (share > 0.5 ? [column] : []));
  if (members.length < FEWEST_WINDOW_COLUMNS) return box;

  const first = members[0]!;
  const last = members.at(-1)!;
  const start = first + 1 - inside[first]! - (inside[first - 1] ?? OVERRUN_COLUMNS);
  const end = last + inside[last]! + (inside[last + 1] ?? OVERRUN_COLUMNS);
  const middle = average(members);
  const offset = average(members.map((column) => offsets[column]!));
  const slope =
    average(members.map((column) => (column - middle) * offsets[column]!)) /
    average(members.map((column) => (column - middle) ** 2));
  const onMidline = (position: number): Point =>
    pointIn(box, placeOf(position), (HEIGHT_MARGIN * (offset + slope * (position - 0.5 - middle))) / 2);
  const growth = Math.exp(average(members.map((column) => logHeights[column]!)) / 3);
  return boxBetween(onMidline(start), onMidline(end), length(box.down) * growth);
}

export async function readStrip(reader: StripReader, pyramid: Pyramid, box: Box): Promise<Strip> {
  const planes = cut(pyramid, stretched(box, WIDTH_MARGIN, HEIGHT_MARGIN), WIDTH, HEIGHT);
  const { classes, phases, geometry, whole } = await reader(planes, WIDTH, HEIGHT);
  return {
    columns: Array.from({ length: COLUMNS }, (_, column) => columnAt(classes, phases, column)),
    whole: whole[0]!,
    window: fitWindow(box, geometry),
  };
}
