import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STATUS_TONES } from '@/components/ui/tones';
import { useOnline } from '@/hooks/useOnline';
import { useRoundState, useWaitingCount } from '@/hooks/useRound';
import { openSection } from '@/lib/open-section';

const LOOKS = {
  refused: { icon: CloudAlert, ...STATUS_TONES.danger },
  waiting: { icon: CloudUpload, ...STATUS_TONES.warning },
  offline: { icon: CloudOff, ...STATUS_TONES.neutral },
  synced: { icon: CloudCheck, ...STATUS_TONES.good },
};

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const count = useWaitingCount();
  const needsAttention = useRoundState(
    ({ waiting, unreadableCount }) => unreadableCount > 0 || waiting.some((item) => item.refusal),
  );
  const hasFailed = useRoundState(({ failure }) => failure !== null);
  const isCutOff = !useOnline() || hasFailed;
  const { icon, ground, text } =
    LOOKS[needsAttention ? 'refused' : count > 0 ? 'waiting' : isCutOff ? 'offline' : 'synced'];
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? t('round.queue.badge', { value: count }) : t('round.queue.badgeEmpty')}
      onPress={() => openSection('/sync')}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
    >
      <View
        className={`h-9 min-w-9 flex-row items-center justify-center gap-1.5 rounded-full ${ground} ${count > 0 ? 'px-3' : ''}`}
      >
        <Icon as={icon} color={text} />
        {count > 0 && (
          <Text variant="label" tone={text}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
