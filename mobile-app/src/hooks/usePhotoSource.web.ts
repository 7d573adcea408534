import { getPhoto } from '@core/api/readings';
import { useEffect, useState } from 'react';

import { call } from '@/services/api';

import { useOnline } from './useOnline';
import type { PhotoSource } from './usePhotoSource';

const LOADING: PhotoSource = { source: null, failed: false };

/** An `<img>` cannot send a token, so the bytes are fetched and shown from memory. */
export function usePhotoSource(photoKey: string | null | undefined): PhotoSource {
  const [loaded, setLoaded] = useState<PhotoSource & { photoKey?: string }>(LOADING);
  const retryKey = useOnline() || !loaded.failed;

  useEffect(() => {
    if (!photoKey) return;
    const abort = new AbortController();
    let uri = '';
    call(getPhoto, { params: { photoKey }, signal: abort.signal }).then(
      (bytes) => {
        uri = URL.createObjectURL(new Blob([bytes], { type: getPhoto.produces }));
        setLoaded({ photoKey, source: { uri }, failed: false });
      },
      () => abort.signal.aborted || setLoaded({ photoKey, source: null, failed: true }),
    );
    return () => {
      abort.abort();
      URL.revokeObjectURL(uri);
    };
  }, [photoKey, retryKey]);

  return loaded.photoKey === photoKey ? loaded : LOADING;
}
