import { MAX_PHOTO_BYTES } from '@core/api/readings';
import { Refusal } from '@core/refusal';

import type { UploadFile } from '../upload-part';

/** What a camera or the gallery hands over. `file` is there for a browser's gallery. */
export type Picture = {
  uri: string;
  width: number;
  height: number;
  fileSize?: number;
  file?: Blob & { name: string };
};

/** A shrunk JPEG on this device. `release` removes it; the queue keeps a copy of its own. */
export type MeterPhoto = { uri: string; file: UploadFile; release: () => void };

const MAX_PIXELS = 120_000_000;
const MAX_QUEUED_BYTES = 290_000;
const STEPS = [
  { side: 1280, quality: 0.8 },
  { side: 1280, quality: 0.6 },
  { side: 960, quality: 0.6 },
  { side: 640, quality: 0.6 },
];

type Size = { width: number; height: number };
export type Encoded = MeterPhoto & { bytes: number };

export function assertWithinLimits({ width, height, fileSize = 0 }: Picture): void {
  if (fileSize > MAX_PHOTO_BYTES || width * height > MAX_PIXELS) throw new Refusal('image_too_large');
}

/** Encodes smaller and smaller until the photo is light enough for a weak signal. */
export async function smallEnough(
  original: Size,
  encode: (size: Size, quality: number) => Promise<Encoded>,
): Promise<MeterPhoto> {
  for (const { side, quality } of STEPS) {
    const scale = Math.min(1, side / Math.max(original.width, original.height));
    const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
    const photo = await encode(size, quality);
    if (photo.bytes <= MAX_QUEUED_BYTES) return photo;
    photo.release();
  }
  throw new Refusal('image_too_large');
}
