import sharp from 'sharp';
import type { Picture } from './picture';

const LONGEST_SIDE = 1280;

export async function decode(image: Buffer): Promise<Picture> {
  const { data, info } = await sharp(image)
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
