import { uploadPhoto } from '@core/api/readings';
import { SURE_CONFIDENCE } from '@core/meter/review';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { packagePath } from '../package-path';
import { openVillage } from '../testing/open-village';

// Each test starts a reading thread, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const sample = () => sharp(packagePath('server', 'assets', 'sample-meters', '00176.jpg'));

it('reads PNG, WebP and a sideways photo like the original, with the window in the same place', async () => {
  const { village } = await openVillage();
  const original = await village.officer.call(uploadPhoto, { file: await sample().toBuffer() });
  expect(original.ocrValue).toBe(176);

  const sideways = sharp(await sample().rotate(270).toBuffer()).withMetadata({ orientation: 6 });
  for (const copy of [sample().ensureAlpha().png(), sample().webp(), sideways]) {
    const photo = await village.officer.call(uploadPhoto, { file: await copy.toBuffer() });
    expect(photo.ocrValue).toBe(176);
    expect(photo.ocrConfidence).toBeGreaterThanOrEqual(SURE_CONFIDENCE);
    expect(photo.ocrWindow).toEqual(
      original.ocrWindow?.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
    );
  }
});

it('lets the previous reading lower the confidence, and never change the digits', async () => {
  const { village } = await openVillage();
  const readAfter = async (initialReading: number) => {
    const { id } = await village.addCustomer({ initialReading });
    return village.officer.call(uploadPhoto, { fields: { customerId: id }, file: await sample().toBuffer() });
  };
  const [plausible, implausible] = [await readAfter(161), await readAfter(771)];
  expect([plausible.ocrValue, implausible.ocrValue]).toEqual([176, 176]);
  expect(plausible.ocrConfidence).toBeGreaterThanOrEqual(SURE_CONFIDENCE);
  expect(implausible.ocrConfidence).toBeLessThan(SURE_CONFIDENCE);
});

it('keeps the photo, with no value, when the reader is out of action', async () => {
  const { server, village } = await openVillage();
  await server.services.ocr.close();
  const photo = await village.officer.call(uploadPhoto, { file: await sample().toBuffer() });
  expect(photo).toMatchObject({ ocrValue: null, ocrConfidence: null, ocrWindow: null });
  expect((await village.officer.send('GET', `/media/${photo.photoKey}`)).status).toBe(200);
});
