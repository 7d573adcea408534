import { Refusal } from '@core/refusal';

import { assertWithinLimits, type MeterPhoto, type Picture, smallEnough } from './photo-limits';

async function decode({ file, uri }: Picture): Promise<ImageBitmap> {
  if (file) return createImageBitmap(file);
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return createImageBitmap(image);
}

/** Safari opens HEIC, and there it becomes a JPEG like any other picture. Other browsers refuse it by name. */
function refusalOf({ file, width }: Picture): Refusal {
  if (file && /\.hei[cf]$/i.test(file.name)) return new Refusal('heic_unsupported');
  return new Refusal(width > 0 ? 'image_damaged' : 'not_an_image');
}

/** A browser's camera starts with frames of pure black, which no sensor gives. */
function isBlank(bitmap: ImageBitmap): boolean {
  const context = document.createElement('canvas').getContext('2d');
  context?.drawImage(bitmap, 0, 0, 16, 16);
  return context?.getImageData(0, 0, 16, 16).data.every((level, at) => level === 0 || at % 4 === 3) ?? false;
}

export async function shrinkPhoto(picture: Picture): Promise<MeterPhoto> {
  if (picture.file) URL.revokeObjectURL(picture.uri);
  assertWithinLimits(picture);
  const bitmap = await decode(picture).catch(() => {
    throw refusalOf(picture);
  });
  if (!picture.file && isBlank(bitmap)) throw new Refusal('image_damaged');
  return smallEnough(bitmap, async (size, quality) => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d');
    if (context) context.imageSmoothingQuality = 'high';
    context?.drawImage(bitmap, 0, 0, size.width, size.height);
    const file = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
    if (!file) throw new Refusal('image_damaged');
    const uri = URL.createObjectURL(file);
    return { uri, file, bytes: file.size, release: () => URL.revokeObjectURL(uri) };
  }).finally(() => bitmap.close());
}
