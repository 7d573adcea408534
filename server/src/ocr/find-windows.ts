import { apart, boxBetween, coincide, type Box, type Point } from './geometry';
import type { Finder } from './network';
import { cut, type Pyramid } from './picture';

export interface Candidate {
  box: Box;
  /** How strongly the finder marked it, 0..1. */
  strength: number;
}

interface Cell extends Point {
  weight: number;
}

/** The photo's longer side at each look: from a meter far away to a counter that fills the frame. */
const LOOKS = [480, 288, 160, 96];
const SIDE_MULTIPLE = 16;
const CELL_PIXELS = 4;
const CLEAR_MARK = 0.4;
const FAINT_MARK = 0.1;
const FEWEST_CELLS = 10;
const AMPLE_CELLS = 40;
const PLAUSIBLE_SHARE = 0.35;
const MOST_CANDIDATES = 4;

/** Groups of touching cells that are marked above the threshold. */
function blobsIn(marks: Float32Array, columns: number, threshold: number): Cell[][] {
  const waiting = new Set<number>();
  marks.forEach((mark, index) => mark > threshold && waiting.add(index));
  const blobs: Cell[][] = [];
  for (const first of waiting) {
    waiting.delete(first);
    const members = [first];
    for (const index of members) {
      const column = index % columns;
      const neighbours = [index - columns, index + columns];
      if (column > 0) neighbours.push(index - 1);
      if (column < columns - 1) neighbours.push(index + 1);
      members.push(...neighbours.filter((neighbour) => waiting.delete(neighbour)));
    }
    blobs.push(
      members.map((index) => ({
        x: (index % columns) + 0.5,
        y: Math.floor(index / columns) + 0.5,
        weight: marks[index]!,
      })),
    );
  }
  return blobs.filter((blob) => blob.length >= FEWEST_CELLS);
}

/** The rectangle with the blob's centre and second moments, unless it is too stubby for a counter. */
function candidateFrom(blob: Cell[], cellSize: number): Candidate[] {
  const mass = blob.reduce((sum, cell) => sum + cell.weight, 0);
  const mean = (of: (cell: Cell) => number): number =>
    blob.reduce((sum, cell) => sum + cell.weight * of(cell), 0) / mass;
  const x = mean((cell) => cell.x);
  const y = mean((cell) => cell.y);
  const xx = mean((cell) => (cell.x - x) ** 2) + 1 / 12;
  const yy = mean((cell) => (cell.y - y) ** 2) + 1 / 12;
  const xy = mean((cell) => (cell.x - x) * (cell.y - y));
  const elongation = Math.hypot((xx - yy) / 2, xy);
  const halfLength = Math.sqrt(3 * ((xx + yy) / 2 + elongation));
  const halfHeight = Math.sqrt(3 * ((xx + yy) / 2 - elongation));
  if (halfLength < 1.5 * halfHeight) return [];

  const tilt = Math.atan2(2 * xy, xx - yy) / 2;
  const end = (side: number): Point => ({
    x: (x + side * halfLength * Math.cos(tilt)) * cellSize,
    y: (y + side * halfLength * Math.sin(tilt)) * cellSize,
  });
  const strength = (mass / blob.length) * Math.min(1, blob.length / AMPLE_CELLS);
  return [{ box: boxBetween(end(-1), end(1), halfHeight * cellSize), strength }];
}

async function look(finder: Finder, pyramid: Pyramid, longerSide: number): Promise<Candidate[]> {
  const [photo] = pyramid;
  const reduction = Math.max(photo.width, photo.height) / longerSide;
  const padded = (side: number): number =>
    Math.ceil(Math.round(side / reduction) / SIDE_MULTIPLE || 1) * SIDE_MULTIPLE;
  const width = padded(photo.width);
  const height = padded(photo.height);
  const middle = (height * reduction) / 2;
  const view = boxBetween({ x: 0, y: middle }, { x: width * reduction, y: middle }, middle);
  const { windows } = await finder(cut(pyramid, view, width, height), width, height);
  const above = (threshold: number): Candidate[] =>
    blobsIn(windows, width / CELL_PIXELS, threshold).flatMap((blob) =>
      candidateFrom(blob, reduction * CELL_PIXELS),
    );
  const clear = above(CLEAR_MARK);
  return clear.length > 0 ? clear : above(FAINT_MARK);
}

/** The likeliest counter windows. Which way up each one is, is left to the strip reader. */
export async function findWindows(finder: Finder, pyramid: Pyramid): Promise<Candidate[]> {
  const found: Candidate[] = [];
  for (const longerSide of LOOKS) found.push(...(await look(finder, pyramid, longerSide)));
  found.sort((a, b) => b.strength - a.strength);

  const [best] = found;
  if (!best) return [];

  // The best one elsewhere is always tried, or several sightings of one meter could hide a second meter.
  const plausible = found.filter(({ strength }) => strength >= best.strength * PLAUSIBLE_SHARE);
  const elsewhere = plausible.filter(({ box }) => apart(best.box, box));
  return distinct([best, ...elsewhere.slice(0, 1), ...plausible]).slice(0, MOST_CANDIDATES);
}

/** Drops each candidate that repeats an earlier one. */
export function distinct(candidates: Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    if (!kept.some((other) => coincide(other.box, candidate.box))) kept.push(candidate);
  }
  return kept;
}
