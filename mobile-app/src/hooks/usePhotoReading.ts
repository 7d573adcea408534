import { type Photo, uploadPhoto } from '@core/api/readings';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { call } from '@/services/api';
import type { MeterPhoto } from '@/services/round/photo-limits';

const PATIENCE_MS = 5000;

/** `unread`: no signal, or too slow. The queue uploads the photo later. */
export type PhotoReading = { status: 'none' | 'reading' | 'unread' } | { status: 'read'; photo: Photo };

/** Has the server read a photo. After a few seconds it stops promising an answer, though a late one still counts. */
export function usePhotoReading(customerId: string, photo: MeterPhoto | null): PhotoReading {
  const [outcome, setOutcome] = useState<{ of: MeterPhoto; reading: PhotoReading } | null>(null);

  useEffect(() => {
    if (!photo) return;
    const abort = new AbortController();
    const input = { upload: { customerId }, file: photo.file, signal: abort.signal };
    const upload = onlineManager.isOnline()
      ? call(uploadPhoto, input).catch(() => null)
      : Promise.resolve(null);
    const patience = setTimeout(() => setOutcome({ of: photo, reading: { status: 'unread' } }), PATIENCE_MS);
    void upload.then((read) => {
      clearTimeout(patience);
      if (abort.signal.aborted) return;
      setOutcome({ of: photo, reading: read ? { status: 'read', photo: read } : { status: 'unread' } });
    });
    return () => {
      clearTimeout(patience);
      abort.abort();
    };
  }, [customerId, photo]);

  if (!photo) return { status: 'none' };
  return outcome?.of === photo ? outcome.reading : { status: 'reading' };
}
