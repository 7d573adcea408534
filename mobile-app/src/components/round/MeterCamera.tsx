import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Icon, IconButton, type IconShape, Notice, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { errorText } from '@/lib/error-text';
import type { MeterPhoto } from '@/services/round/photo-limits';
import { pickPhoto } from '@/services/round/pick-photo';
import { shrinkPhoto } from '@/services/round/shrink-photo';
import { StorageError } from '@/services/storage-error';

const SHUTTER_TRIES = 25;
const SHUTTER_PAUSE_MS = 200;

/** A camera says that it is ready before it has a frame, so a quick tap has to wait for one. */
async function snap(camera: () => CameraView | null, triesLeft = SHUTTER_TRIES): Promise<MeterPhoto | null> {
  try {
    const picture = await camera()?.takePictureAsync({
      imageType: 'jpg',
      quality: 0.92,
      shutterSound: false,
    });
    return picture ? await shrinkPhoto(picture) : null;
  } catch (error) {
    if (triesLeft === 0 || error instanceof StorageError) throw error;
    await new Promise((resume) => setTimeout(resume, SHUTTER_PAUSE_MS));
    return snap(camera, triesLeft - 1);
  }
}

type SideButtonProps = { icon: IconShape; label: string; onPress: () => void };

function SideButton({ icon, label, onPress }: SideButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-center gap-1 active:opacity-60"
    >
      <Icon as={icon} color="white" size={26} />
      <Text variant="label" tone="white">
        {label}
      </Text>
    </Pressable>
  );
}

type MeterCameraProps = {
  /** False while permission is being asked for. */
  isAllowed: boolean;
  onPhoto: (photo: MeterPhoto) => void;
  onType: () => void;
  onUnavailable: () => void;
};

export function MeterCamera({ isAllowed, onPhoto, onType, onUnavailable }: MeterCameraProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useRef<CameraView>(null);
  const isTaking = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [hasTorch, setTorch] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const deliver = (photo: Promise<MeterPhoto | null>): Promise<void> =>
    photo.then(
      (taken) => (taken ? onPhoto(taken) : undefined),
      (error: unknown) => setFailure(errorText(error)),
    );

  const shoot = async (): Promise<void> => {
    if (isTaking.current) return;
    isTaking.current = true;
    setBusy(true);
    await deliver(snap(() => camera.current));
    isTaking.current = false;
    setBusy(false);
  };

  return (
    <View className="w-full max-w-form flex-1 self-center overflow-hidden rounded-t-3xl bg-black">
      <View className="flex-1">
        {isAllowed && isFocused && (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={hasTorch}
            onMountError={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View className="flex-1 items-center justify-end bg-black/40 pb-4">
          <View className="rounded-full bg-black px-4 py-2">
            <Text variant="label" tone="white">
              {t('round.camera.hint')}
            </Text>
          </View>
        </View>
        <View className="h-32 flex-row">
          <View className="flex-1 bg-black/40" />
          <View className="w-3/4 border-[3px] border-white" />
          <View className="flex-1 bg-black/40" />
        </View>
        <View className="flex-1 items-end justify-end gap-3 bg-black/40 p-4">
          <View className="self-stretch">
            <Notice tone="danger" message={failure} />
          </View>
          <IconButton
            onDark
            icon={hasTorch ? FlashlightOff : Flashlight}
            label={t(hasTorch ? 'round.camera.torchOff' : 'round.camera.torchOn')}
            onPress={() => setTorch(!hasTorch)}
          />
        </View>
      </View>
      <View className="flex-row items-center bg-black px-2 py-5">
        <SideButton
          icon={Images}
          label={t('round.camera.gallery')}
          onPress={() => void deliver(pickPhoto())}
        />
        <Pressable
          role="button"
          aria-label={t('round.camera.shutter')}
          disabled={!isAllowed}
          onPress={() => void shoot()}
          className="h-20 w-20 rounded-full border-4 border-white p-1 active:opacity-60"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-white">
            {isBusy && <ActivityIndicator aria-hidden color={colors.teal} />}
          </View>
        </Pressable>
        <SideButton icon={Keyboard} label={t('round.camera.type')} onPress={onType} />
      </View>
    </View>
  );
}
