import { getPhoto, uploadPhoto } from '@core/api/readings';
import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { plainPhoto, Village } from '../../testing/village';

const noise = (width, height) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

test('a photo is turned upright, scaled down and stripped of EXIF, and only its utility can see it', async () => {
  const { server, village } = await openVillage();
  server.services.standIns.ocr.script(null, null);
  const file = await noise(2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '7/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await village.officer.call(uploadPhoto, { file });
  expect(photo).toMatchObject({ ocrValue: null, ocrConfidence: null, width: 640, height: 1280 });

  const params = { photoKey: photo.photoKey };
  const stored = await village.manager.attempt(getPhoto, { params });
  expect(stored.headers['content-type']).toBe('image/jpeg');
  const { exif, orientation, width } = await sharp(stored.bytes).metadata();
  expect({ exif, orientation, width }).toEqual({ width: 640 });
  expect(await (await Village.open(server.app)).manager.refusal(getPhoto, { params })).toMatchObject({
    status: 404,
  });
  await vi.waitFor(async () => expect(await readdir(server.services.uploadFolder)).toEqual([]));
});

test('a file that is no usable picture gets a clear refusal', async () => {
  const { village } = await openVillage();
  const jpeg = await noise(400, 300).jpeg().toBuffer();
  const png = await noise(400, 300).png().toBuffer();
  const hugeHeader = Buffer.from(png);
  hugeHeader.writeUInt32BE(12_000, 16);
  hugeHeader.writeUInt32BE(12_000, 20);
  hugeHeader.writeUInt32BE(crc32(hugeHeader.subarray(12, 29)), 29);
  const heic = Buffer.concat([
    Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
    Buffer.alloc(400),
  ]);

  for (const [file, status, code] of [
    [Buffer.from('Bukan gambar'), 400, 'not_an_image'],
    [Buffer.alloc(0), 400, 'not_an_image'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, 'not_an_image'],
    [jpeg.subarray(0, jpeg.length / 2), 400, 'image_damaged'],
    [jpeg.subarray(0, 40), 400, 'image_damaged'],
    [png.subarray(0, png.length / 2), 400, 'image_damaged'],
    [heic, 400, 'heic_unsupported'],
    [hugeHeader, 413, 'image_too_large'],
    [Buffer.alloc(20 * 1024 * 1024 + 1), 413, 'image_too_large'],
    [undefined, 400, 'invalid'],
  ]) {
    expect(await village.officer.refusal(uploadPhoto, { file })).toMatchObject({ status, code });
  }
  expect((await village.officer.send('POST', '/media', {})).status).toBe(400);
});

test('the OCR stand-in speaks for the next photo only, and a picture with no meter leaves the value empty', async () => {
  const { server, village } = await openVillage();
  server.services.standIns.ocr.script(135, 0.6);
  const upload = async () => village.officer.call(uploadPhoto, { file: await plainPhoto() });
  expect(await upload()).toMatchObject({ ocrValue: 135, ocrConfidence: 0.6 });
  expect(await upload()).toMatchObject({ ocrValue: null, ocrConfidence: null });
});

test("the customer's previous reading and digit count can lower the confidence, and never change the digits", async () => {
  const { server, village, id } = await openVillage({}, { meterDigits: 4 });
  for (const [value, ocrConfidence] of [
    [135, 0.99],
    [13, 0.5],
    [13_500, 0.5],
  ]) {
    vi.spyOn(server.services.ocr, 'read').mockResolvedValueOnce({
      value,
      confidence: 0.99,
      blackWheels: 5,
      window: [],
    });
    const photo = await village.officer.call(uploadPhoto, {
      fields: { customerId: id },
      file: await plainPhoto(),
    });
    expect(photo).toMatchObject({ ocrValue: value, ocrConfidence });
  }
});
