import { SURE_CONFIDENCE } from '@core/meter/review';
import { readdirSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { packagePath } from '../package-path';
import { createMeterReader } from './threaded-reader';

const reader = createMeterReader();
afterAll(() => reader.close());

const SAMPLES = packagePath('server', 'assets', 'sample-meters');
const sample = (file = '00176.jpg') => sharp(`${SAMPLES}/${file}`);
const drawn = (name: string) => sharp(`${import.meta.dirname}/test-pictures/${name}.jpg`);
const plain = (background: string, width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background } });
const read = async (picture: Sharp) => reader.read(await picture.jpeg({ quality: 90 }).toBuffer());

async function expectSure(picture: Sharp, value: number) {
  const result = await read(picture);
  expect(result?.value).toBe(value);
  expect(result?.confidence).toBeGreaterThanOrEqual(SURE_CONFIDENCE);
}

async function expectUnsure(picture: Sharp) {
  expect((await read(picture))?.confidence ?? 0).toBeLessThan(SURE_CONFIDENCE);
}

describe('a readable meter', () => {
  it.each(readdirSync(SAMPLES))('reads the sample %s surely', (file) =>
    expectSure(sample(file), parseInt(file, 10)),
  );

  it.each([
    ['mud', 317],
    ['algae', 842],
    ['fog', 1596],
    ['drops', 728],
    ['shadow', 2461],
    ['torch', 953],
    ['shaken', 684],
    ['close-up', 3275],
    ['four-wheels', 1907],
    ['six-wheels', 104386],
    ['four-red-wheels', 265],
    ['dark-wheels', 571],
    ['dim-red', 438],
    ['leading-zeros', 7],
    ['needle', 829],
    ['rolling-early', 264],
    ['rolling-late', 265],
    ['carry-late', 200],
  ])('reads %s surely', (name, value) => expectSure(drawn(name), value));

  it('reads two wheels half-way from 39 to 40 as one or the other', async () => {
    expect([39, 40]).toContain((await read(drawn('carry-half-way')))?.value);
  });

  it.each([40, 90, 180, 270])('reads a meter turned by %i°', (angle) =>
    expectSure(sample().rotate(angle), 176),
  );
  it('reads a dark photo', () => expectSure(sample().linear(0.2, 0), 176));
  it('reads a grey photo of a meter with no red wheels', () =>
    expectSure(sample().toColourspace('b-w'), 176));

  it.each([
    ['four-wheels', 4],
    ['leading-zeros', 5],
    ['six-wheels', 6],
  ])('counts the black wheels of %s', async (name, count) => {
    expect((await read(drawn(name)))?.blackWheels).toBe(count);
  });

  it('outlines the window as shares of the width and height', async () => {
    // The close-up is drawn with its window in the middle, 64% as wide as the picture.
    const { window } = (await read(drawn('close-up').extend({ right: 400, background: 'grey' })))!;
    const [topLeft, topRight, bottomRight] = window;
    expect(topLeft!.x).toBeCloseTo(0.09, 1);
    expect(topRight!.x).toBeCloseTo(0.41, 1);
    expect((topLeft!.y + bottomRight!.y) / 2).toBeCloseTo(0.5, 1);
    expect(bottomRight!.y).toBeGreaterThan(topRight!.y);
  });
});

describe('a reading that cannot be trusted', () => {
  it.each(['covered-last-wheel', 'covered-before-red'])('is unsure of %s', (name) =>
    expectUnsure(drawn(name)),
  );

  it.each([0.7, 0.75, 0.8, 0.85, 0.9])(
    'is unsure when the frame ends %f of the way along five wheels',
    async (part) => {
      const [start, end] = (await read(sample()))!.window;
      const width = Math.round(640 * (start!.x + part * (end!.x - start!.x)));
      await expectUnsure(sample().extract({ left: 0, top: 0, width, height: 640 }));
    },
  );

  it('is unsure when the first wheel is out of frame', async () => {
    const [start, end] = (await read(sample()))!.window;
    const left = Math.round(640 * (start!.x + 0.2 * (end!.x - start!.x)));
    await expectUnsure(sample().extract({ left, top: 0, width: 640 - left, height: 640 }));
  });

  it.each([640, 400])('is unsure beside a second meter %i px wide', async (side) => {
    const neighbour = { input: await sample('00150.jpg').resize(side).toBuffer(), left: 640, top: 0 };
    const both = sample().extend({ right: 640, background: 'grey' }).composite([neighbour]);
    const result = await read(both);
    expect([176, 150]).toContain(result?.value);
    expect(result?.confidence).toBeLessThan(SURE_CONFIDENCE);
  });
});

describe('a picture of no meter', () => {
  it.each(['room', 'receipt', 'advert', 'wall-clock', 'digital-clock', 'number-plate'])(
    'gives no value for a %s',
    async (name) => expect(await read(drawn(name))).toBeNull(),
  );

  it.each(['white', 'black'])('gives no value for plain %s', async (colour) => {
    expect(await read(plain(colour))).toBeNull();
  });
});
