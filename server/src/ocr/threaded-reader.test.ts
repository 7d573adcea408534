import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { packagePath } from '../package-path';
import { createMeterReader, WEIGHTS, type ReaderOptions } from './threaded-reader';

const photo = await readFile(packagePath('server', 'assets', 'sample-meters', '00176.jpg'));

function open(options: ReaderOptions = {}) {
  const onFailure = vi.fn();
  const reader = createMeterReader({ ...options, onFailure });
  onTestFinished(() => reader.close());
  return { reader, onFailure };
}

it('answers photos sent together each with its own value, and the excess with nothing', async () => {
  const { reader } = open({ mostWaiting: 2 });
  const other = await readFile(packagePath('server', 'assets', 'sample-meters', '00135.jpg'));
  const results = await Promise.all([photo, other, photo].map((each) => reader.read(each)));
  expect(results.map((result) => result?.value)).toEqual([176, 135, undefined]);
  expect((await reader.read(photo))?.value).toBe(176);
});

it('reports a crashed thread, answers with nothing, and starts another for the next photo', async () => {
  const weights = await mkdtemp(join(tmpdir(), 'water-weights-'));
  onTestFinished(() => rm(weights, { recursive: true }));
  await writeFile(join(weights, 'finder.onnx'), 'damaged');
  const { reader, onFailure } = open({ weights });
  expect(await reader.read(photo)).toBeNull();
  expect(onFailure).toHaveBeenCalledOnce();

  await cp(WEIGHTS, weights, { recursive: true });
  expect((await reader.read(photo))?.value).toBe(176);
});

it('gives up on a thread that takes too long', async () => {
  const { reader, onFailure } = open({ patienceMs: 1 });
  expect(await reader.read(photo)).toBeNull();
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ name: 'AbortError' }));
});

it('answers bytes that are no picture with nothing', async () => {
  const { reader, onFailure } = open();
  expect(await reader.read(Buffer.from('no picture'))).toBeNull();
  expect(onFailure).toHaveBeenCalledOnce();
});

it('copes with a single pixel and with slivers', async () => {
  const { reader, onFailure } = open();
  for (const [width, height] of [
    [1, 1],
    [1280, 1],
    [2, 1280],
  ] as const) {
    expect(await reader.read(await sharp(photo).resize(width, height).toBuffer())).toBeNull();
  }
  expect(onFailure).not.toHaveBeenCalled();
});

it('reads nothing once closed', async () => {
  const { reader } = open();
  await reader.close();
  expect(await reader.read(photo)).toBeNull();
});
