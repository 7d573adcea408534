import { Refusal } from '@core/refusal';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { StorageError } from '../storage-error';
import { assertWithinLimits, type MeterPhoto, type Picture, smallEnough } from './photo-limits';

/** The camera and the picker leave their own copies in the app's cache, where an erasure would not find them. */
function removeFromCache(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Always gives an upright JPEG, so an iPhone's HEIC never reaches the server. */
export async function shrinkPhoto(picture: Picture): Promise<MeterPhoto> {
  try {
    assertWithinLimits(picture);
    const upright = await ImageManipulator.manipulate(picture.uri)
      .renderAsync()
      .catch(() => {
        throw new Refusal('not_an_image');
      });
    return await smallEnough(upright, async (size, compress) => {
      const resized = await ImageManipulator.manipulate(upright).resize(size).renderAsync();
      const { uri } = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress })
        .catch((cause: unknown) => {
          throw new StorageError('photo not stored', { cause });
        })
        .finally(() => resized.release());
      const file = { uri, name: 'meter.jpg', type: 'image/jpeg' };
      return { uri, file, bytes: new File(uri).size, release: () => removeFromCache(uri) };
    }).finally(() => upright.release());
  } finally {
    removeFromCache(picture.uri);
  }
}
