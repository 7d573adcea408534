import { Refusal } from '@core/refusal';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { MeterPhoto } from './photo-limits';
import { shrinkPhoto } from './shrink-photo';

/** Null if the gallery was closed without a choice. */
export async function pickPhoto(): Promise<MeterPhoto | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() => {
    throw new Refusal('not_an_image');
  });
  return assets?.[0] ? shrinkPhoto(assets[0]) : null;
}
