import { SURE_CONFIDENCE } from '@core/meter/review';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, IconButton, Notice, Photo } from '@/components/ui';
import type { PhotoReading } from '@/hooks/usePhotoReading';
import { errorText } from '@/lib/error-text';
import type { MeterPhoto } from '@/services/round/photo-limits';
import { pickPhoto } from '@/services/round/pick-photo';

type PhotoWellProps = {
  photo: MeterPhoto | null;
  reading: PhotoReading;
  /** Null when the camera cannot be used. */
  onCamera: (() => void) | null;
  onPhoto: (photo: MeterPhoto) => void;
};

function ReadingBadge({ reading }: { reading: PhotoReading }): ReactElement | null {
  const { t } = useTranslation();
  if (reading.status === 'reading')
    return <Badge tone="info" icon={ScanLine} label={t('round.read.reading')} />;
  if (reading.status !== 'read' || reading.photo.ocrValue === null) return null;
  return (reading.photo.ocrConfidence ?? 0) >= SURE_CONFIDENCE ? (
    <Badge tone="good" icon={Check} label={t('round.read.sure')} />
  ) : (
    <Badge tone="warning" icon={TriangleAlert} label={t('round.read.unsure')} />
  );
}

/** The photo and what became of it, or the ways to get one. */
export function PhotoWell({ photo, reading, onCamera, onPhoto }: PhotoWellProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string | null>(null);
  const pick = (): void =>
    void pickPhoto().then(
      (picked) => {
        setFailure(null);
        if (picked) onPhoto(picked);
      },
      (error: unknown) => setFailure(errorText(error)),
    );

  if (!photo) {
    return (
      <>
        <Notice message={onCamera ? null : t('round.camera.denied')} />
        <Button
          compact
          variant="secondary"
          icon={onCamera ? Camera : Images}
          label={t(onCamera ? 'round.camera.shutter' : 'round.camera.pick')}
          onPress={onCamera ?? pick}
        />
        <Notice tone="danger" message={failure} />
      </>
    );
  }
  const read = reading.status === 'read' ? reading.photo : null;
  return (
    <>
      <View>
        <Photo uri={photo.uri} found={read} className="h-44 w-full wide:h-64" />
        <View aria-live="polite" className="absolute left-2 top-2">
          <ReadingBadge reading={reading} />
        </View>
        <View className="absolute bottom-2 left-2">
          <IconButton
            onDark
            icon={onCamera ? Camera : Images}
            label={t(onCamera ? 'round.camera.retake' : 'round.camera.pick')}
            onPress={onCamera ?? pick}
          />
        </View>
      </View>
      <Notice tone="danger" message={failure} />
      <Notice message={reading.status === 'unread' ? t('round.read.unread') : null} />
      <Notice tone="warning" message={read?.ocrValue === null ? t('round.read.nothingFound') : null} />
    </>
  );
}
