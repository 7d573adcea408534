import { distinct, findWindows, type Candidate } from './find-windows';
import { apart, coincide, corners, shifted, stretched, upsideDown, type Box } from './geometry';
import type { MeterResult } from './meter-reader';
import type { Networks } from './network';
import { pyramidOf, type Picture } from './picture';
import { readStrip, type Strip } from './strip';
import { vote, type Verdict } from './vote';

type Read = (box: Box) => Promise<Strip>;

interface Sighting {
  box: Box;
  strip: Strip;
  /** Combines the finder's and the strip reader's belief that this is a readable counter, 0..1. */
  merit: number;
}

export interface Counter {
  box: Box;
  verdict: Verdict;
  /** The chance that it is a whole counter, with no wheel hidden. */
  whole: number;
  /** Another meter is in the photo, so this may be the neighbour's. */
  hasRival: boolean;
}

/** Below this the picture most likely shows no readable meter, and a guess would only mislead. */
const LEAST_CONFIDENCE = 0.05;
/** Keeps a reading well under any level at which it could be billed unchecked. */
const DOUBT = 0.5;
const WORTH_ANOTHER_LOOK = 0.02;
const MOST_LOOKS = 2;
/** The merit from which a sighting counts as a meter. */
const READABLE = 0.3;
/** How far past the end wheels the photo must go, in wheels, to show that there are no more. */
const CLEAR_WHEELS = 1.3;

function meritOf(strip: Strip, strength: number): number {
  const verdict = vote([strip.columns]);
  return verdict ? strip.whole * strength * Math.sqrt(0.01 + verdict.probability) : 0;
}

/** Reads again wherever the strip reader says the window really is, until the aim settles. */
async function follow({ box, strength }: Candidate, read: Read): Promise<Sighting> {
  let strip = await read(box);
  for (let look = 0; look < MOST_LOOKS && strip.whole > WORTH_ANOTHER_LOOK; look++) {
    const settled = coincide(box, strip.window);
    box = strip.window;
    strip = await read(box);
    if (settled) break;
  }
  return { box, strip, merit: meritOf(strip, strength) };
}

/** Corrects the finder's rough boxes, and tries each both ways up. */
async function sight(candidates: Candidate[], read: Read): Promise<Sighting[]> {
  const aimed: Candidate[] = [];
  for (const { box, strength } of candidates) aimed.push({ box: (await read(box)).window, strength });

  const sightings: Sighting[] = [];
  for (const { box, strength } of distinct(aimed)) {
    for (const wayUp of [box, upsideDown(box)]) sightings.push(await follow({ box: wayUp, strength }, read));
  }
  return sightings;
}

/** When nothing reads well, the finder may have marked only part of the window, so larger boxes are tried. */
async function search(candidates: Candidate[], read: Read): Promise<Sighting[]> {
  const sightings = await sight(candidates, read);
  if (!sightings.some(({ merit }) => merit > READABLE)) {
    const larger = candidates.slice(0, 2).flatMap(({ box, strength }) => [
      { box: stretched(box, 1.7, 1), strength },
      { box: stretched(box, 1, 1.7), strength },
    ]);
    sightings.push(...(await sight(larger, read)));
  }
  return sightings.sort((a, b) => b.merit - a.merit);
}

/** A misreading rarely survives small changes of framing, and a true reading does. */
function reframings(box: Box): Box[] {
  return [
    stretched(shifted(box, 0.04, 0), 1.04, 0.92),
    stretched(shifted(box, -0.04, 0), 1.04, 1.1),
    stretched(shifted(box, 0, 0.14), 0.96, 1),
    shifted(box, 0, -0.14),
  ];
}

/** The place of the black wheel with this index. An index beyond the ends continues the row. */
export function wheelBox({ box, verdict }: Counter, index: number): Box {
  const first = verdict.blackWheels[0]!;
  const pitch = (verdict.blackWheels.at(-1)! - first) / (verdict.blackWheels.length - 1);
  return stretched(shifted(box, first + index * pitch, 0), pitch / 2, 1);
}

/** Whether the photo ends so near that another black wheel could lie outside it. */
function mayBeCutOff(counter: Counter, photo: Picture): boolean {
  return [-CLEAR_WHEELS, counter.verdict.blackWheels.length - 1 + CLEAR_WHEELS]
    .map((index) => wheelBox(counter, index).centre)
    .some(({ x, y }) => x < 0 || y < 0 || x > photo.width || y > photo.height);
}

/** The likeliest counter in an upright photo, with what its black wheels show. */
export async function findCounter(networks: Networks, photo: Picture): Promise<Counter | null> {
  const pyramid = pyramidOf(photo);
  const read: Read = (box) => readStrip(networks.stripReader, pyramid, box);
  const sightings = await search(await findWindows(networks.finder, pyramid), read);
  const [best] = sightings;
  if (!best) return null;

  const views = [best.strip];
  for (const box of reframings(best.box)) views.push(await read(box));
  const verdict = vote(views.map((view) => view.columns));
  return (
    verdict && {
      box: best.box,
      verdict,
      whole: views.reduce((sum, view) => sum + view.whole, 0) / views.length,
      hasRival: sightings.some(({ box, merit }) => merit > READABLE && apart(box, best.box)),
    }
  );
}

function share(position: number, side: number): number {
  return Math.min(1, Math.max(0, position / side));
}

export async function readMeter(networks: Networks, photo: Picture): Promise<MeterResult | null> {
  const counter = await findCounter(networks, photo);
  if (!counter) return null;
  const confidence = Math.min(1, counter.verdict.probability * counter.whole);
  if (!(confidence >= LEAST_CONFIDENCE)) return null;
  return {
    value: counter.verdict.value,
    confidence: counter.hasRival || mayBeCutOff(counter, photo) ? confidence * DOUBT : confidence,
    blackWheels: counter.verdict.blackWheels.length,
    window: corners(counter.box).map(({ x, y }) => ({ x: share(x, photo.width), y: share(y, photo.height) })),
  };
}
