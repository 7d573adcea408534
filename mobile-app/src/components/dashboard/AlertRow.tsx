import type { Alert, AlertKind } from '@core/api/dashboard';
import { formatRupiah } from '@core/money';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Image from 'lucide-react-native/icons/image';
import MessageCircleX from 'lucide-react-native/icons/message-circle-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, type IconShape, ListRow, type StatusTone, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { alertTarget } from '@/lib/alert-target';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';

const LOOKS: Record<AlertKind, { icon: IconShape; tone: StatusTone }> = {
  run_error: { icon: CalendarX, tone: 'danger' },
  payment_mismatch: { icon: QrCode, tone: 'danger' },
  sending_paused: { icon: CirclePause, tone: 'danger' },
  deletion_request: { icon: UserX, tone: 'warning' },
  reading_review: { icon: ScanEye, tone: 'warning' },
  send_failed: { icon: MessageCircleX, tone: 'danger' },
  credit: { icon: HandCoins, tone: 'info' },
  held_photo: { icon: Image, tone: 'info' },
  not_read: { icon: Gauge, tone: 'neutral' },
};

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, customer, period, amount, reviewReasons = [] } = alert;
  return (
    <ListRow
      leading={<IconDisc as={LOOKS[kind].icon} tone={LOOKS[kind].tone} />}
      title={t(`dashboard.alerts.titles.${kind}`)}
      subtitle={joinFacts(
        customer && customerName(t, customer),
        period && format.period(period),
        amount !== undefined && formatRupiah(Math.abs(amount)),
      )}
      onPress={() => router.navigate(alertTarget(alert))}
    >
      {reviewReasons.map((reason) => (
        <Text key={reason} variant="small" tone="amber">
          {t(`readings.reasons.${reason}`)}
        </Text>
      ))}
    </ListRow>
  );
}
