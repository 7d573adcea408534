import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import type { FoundWindow } from '@/lib/zoom-focus';

import { Icon } from './Icon';
import { LazyZoomable } from './LazyZoomable';
import { Text } from './Text';

type PhotoProps = {
  /** A photo on the server. */
  photoKey?: string | null;
  /** A photo on this device, shown in place of the server's. */
  uri?: string | null;
  /** The digits' window is outlined, and the zoom opens on it. */
  found?: FoundWindow | null;
  /** A small cropped square, with no zoom. */
  thumbnail?: boolean;
  /** The size, if not the usual one. */
  className?: string;
};

/** A meter photo with pinch zoom. It is never cached on disk, so an erased photo does not stay on a phone. */
export function Photo({ photoKey, uri, found, thumbnail = false, className }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const stored = usePhotoSource(uri ? null : photoKey);
  const source = uri ? { uri } : stored.source;
  const [brokenUri, setBrokenUri] = useState<string | undefined>();
  const failed = stored.failed || (source !== null && source.uri === brokenUri);
  const missing = failed || (!uri && !photoKey);

  const image = (
    <Image
      source={source}
      alt={t('common.photo.label')}
      accessibilityLabel={t('common.photo.label')}
      cachePolicy="memory"
      contentFit={thumbnail ? 'cover' : 'contain'}
      onError={() => setBrokenUri(source?.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
  const size = className ?? (thumbnail ? 'h-14 w-14' : missing ? 'h-28 w-full' : 'aspect-[4/3] w-full');
  return (
    <View
      className={`items-center justify-center gap-2 overflow-hidden ${thumbnail ? 'rounded-field' : 'rounded-card'} ${size} ${missing ? 'border border-dashed border-outline bg-ground' : 'bg-line'}`}
    >
      {missing && <Icon as={ImageOff} color="hint" />}
      {missing && !thumbnail && (
        <Text variant="small" tone="hint">
          {t(failed ? 'common.photo.failed' : 'common.photo.none')}
        </Text>
      )}
      {!missing && source && thumbnail && image}
      {!missing && source && !thumbnail && (
        <Suspense fallback={image}>
          <LazyZoomable key={`${source.uri} ${Boolean(found?.ocrWindow)}`} found={found}>
            {image}
          </LazyZoomable>
        </Suspense>
      )}
    </View>
  );
}
