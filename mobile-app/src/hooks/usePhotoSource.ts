import { getPhoto } from '@core/api/readings';
import type { ImageSource } from 'expo-image';
import { useStore } from 'zustand';

import { urlOf } from '@/services/api';
import { sessionStore } from '@/services/session-store';

export type PhotoSource = { source: ImageSource | null; failed: boolean };

/** A stored photo is for staff only, so its request carries the session's token. */
export function usePhotoSource(photoKey: string | null | undefined): PhotoSource {
  const token = useStore(sessionStore, (state) => state.token);
  if (!photoKey) return { source: null, failed: false };
  const uri = urlOf(getPhoto, { params: { photoKey } });
  return { source: { uri, headers: { Authorization: `Bearer ${token}` } }, failed: false };
}
