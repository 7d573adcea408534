import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useRoundState } from '@/hooks/useRound';
import { errorText } from '@/lib/error-text';
import { momentOf } from '@/services/round/moment';
import { now } from '@/services/server-store';
import { StorageError } from '@/services/storage-error';

const FRESH_MS = 120_000;

/** Says how old the phone's copy is, and warns of what would spoil a round: a wrong date, or no room. */
export function CopyAge({ onlyIfOld = false }: { onlyIfOld?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const asOf = useRoundState(({ copy }) => copy?.now);
  const isRecent = useRoundState(
    ({ copy, failure }) => !failure && !!copy && now().getTime() - Date.parse(copy.now) < FRESH_MS,
  );
  const isClockWrong = useRoundState(
    ({ copy, failure }) => !!failure && !!copy && momentOf(now(), copy).isClockWrong,
  );
  const noRoom = useRoundState(({ failure }) =>
    failure instanceof StorageError ? errorText(failure) : null,
  );
  if (!asOf) return null;
  const isFresh = isOnline && isRecent;
  if (isFresh && onlyIfOld) return null;
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon as={isFresh ? CloudCheck : CloudOff} color={isFresh ? 'hint' : 'amber'} size={16} />
        <Text variant="small" tone={isFresh ? 'hint' : 'amber'} className="shrink">
          {isFresh ? t('round.copy.fresh') : t('round.copy.asOf', { time: format.instant(asOf) })}
        </Text>
      </View>
      <Notice tone="warning" message={isClockWrong ? t('round.copy.clockWrong') : null} />
      <Notice tone="danger" message={noRoom} />
    </>
  );
}
