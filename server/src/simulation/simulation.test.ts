import { expect, test } from 'vitest';
import { openTestServer } from '../testing/test-server';
import { simulate } from './simulate';

const UNTIL = '2029-01-01';
const TIMEOUT_MS = 300_000;

/** A village in which all of the below happen. Changing the steps changes its story: then look for another. */
const USUAL_SEED = 16;
const RARE_EVENTS = [
  'downtime',
  'before the run',
  'rollover',
  'replacement: ok',
  'reconnect: ok',
  'queued reading: confirmed',
  'review: confirmed',
  'correction: confirmed',
  'a reading fills a not_read bill',
  'a reading fills a held_photo bill',
  'void: ok',
  'repricing: ok',
  'queued cash: ok',
  'paper receipt: ok',
  'QRIS paid',
  'two cashiers at once',
  'reversal: ok',
  'refund: ok',
  'waiver: ok',
  'late cash takes a penalty back',
  'repeated request',
];

/** `SIMULATION_SEEDS=7` replays one village, and `SIMULATION_SEEDS=1-200` plays many. */
const [first = USUAL_SEED, last = first] = process.env.SIMULATION_SEEDS?.split('-').map(Number) ?? [];
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

test.each(seeds)(
  'two years of village %i agree with an independent tally after every step',
  async (seed) => {
    const happened = await simulate((await openTestServer()).app, seed, UNTIL);
    const expected = seed === USUAL_SEED ? RARE_EVENTS : ['reading: confirmed', 'cash: ok'];
    expect([...happened]).toEqual(expect.arrayContaining(expected));
  },
  TIMEOUT_MS,
);
