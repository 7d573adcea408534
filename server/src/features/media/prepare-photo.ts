import { Refusal } from '@core/refusal';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

const MAX_PIXELS = 120_000_000;
const LONGEST_SIDE = 1280;
const FORMATS = new Set(['jpeg', 'png', 'webp']);

// Decoded pixels take far more memory than files, so none are kept, and few photos are decoded at once.
sharp.cache(false);
const decoding = pLimit(2);

export interface PreparedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Reads only the header, so that a huge picture is refused without being decoded. */
async function checkHeader(source: string | Buffer): Promise<void> {
  let header: Metadata;
  try {
    header = await sharp(source, { limitInputPixels: false }).metadata();
  } catch (error) {
    const { message } = error as Error;
    if (/heif/i.test(message.replace(String(typeof source === 'string' && source), ''))) {
      throw new Refusal('heic_unsupported', { field: 'file' });
    }
    throw new Refusal(/corrupt header/.test(message) ? 'image_damaged' : 'not_an_image', { field: 'file' });
  }
  if (header.compression === 'hevc') throw new Refusal('heic_unsupported', { field: 'file' });
  if (!FORMATS.has(header.format)) throw new Refusal('not_an_image', { field: 'file' });
  if (header.width * header.height > MAX_PIXELS) throw new Refusal('image_too_large', { field: 'file' });
}

/** Turns a photo upright and scales it down. The new JPEG has no EXIF, which would give away where the home is. */
export async function preparePhoto(source: string | Buffer): Promise<PreparedPhoto> {
  await checkHeader(source);
  const { data, info } = await decoding(() =>
    sharp(source, { limitInputPixels: MAX_PIXELS, failOn: 'truncated' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer({ resolveWithObject: true }),
  ).catch(() => {
    throw new Refusal('image_damaged', { field: 'file' });
  });
  return { jpeg: data, width: info.width, height: info.height };
}
