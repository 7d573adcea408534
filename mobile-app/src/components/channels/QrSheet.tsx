import { getPayment } from '@core/api/payments';
import type { Qr } from '@core/api/qris';
import { formatRupiah } from '@core/money';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Badge, Button, Notice, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { refreshQueries } from '@/services/queries';
import { now } from '@/services/server-store';

const POLL_MS = 3000;
const QR_SIZE = 264;

/** By the server's clock, since a phone's may be hours off. */
function useMsUntil(instant: string): number {
  const [time, setTime] = useState(() => now().getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(now().getTime()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Date.parse(instant) - time;
}

type QrSheetProps = {
  qr: Qr;
  onPaid: (paymentId: string) => void;
  onRenew: () => unknown;
  onClose: () => void;
};

/** Shows a QR until the server says how it ended. Only the server's word counts as paid. */
export function QrSheet({ qr, onPaid, onRenew, onClose }: QrSheetProps): ReactElement {
  const { t } = useTranslation();
  const leftMs = useMsUntil(qr.expiresAt);
  const { data, error } = useApiQuery(
    getPayment,
    { params: { id: qr.id } },
    { pollMs: (payment) => (payment?.status ?? 'pending') === 'pending' && POLL_MS },
  );
  const status = data?.status ?? 'pending';
  const isOver = status === 'failed' || status === 'expired';

  const finish = useEffectEvent(() => {
    refreshQueries();
    onPaid(qr.id);
  });
  useEffect(() => {
    if (status === 'succeeded') finish();
  }, [status]);

  return (
    <Sheet
      title={t('channels.qr.title')}
      onClose={onClose}
      footer={isOver && <Button label={t('channels.qr.again')} onPress={onRenew} />}
    >
      <Text variant="figure" className="text-center">
        {formatRupiah(qr.amount)}
      </Text>
      {isOver && <Notice tone="danger" message={t(`channels.qr.${status}`)} />}
      {!isOver && leftMs <= 0 && <Notice message={t('channels.qr.checking')} />}
      {!isOver && leftMs > 0 && (
        <View className="items-center gap-3 pb-2">
          <View accessible role="img" aria-label={t('channels.qr.picture')}>
            <QRCode value={qr.qrString} size={QR_SIZE} quietZone={12} />
          </View>
          <View>
            <Badge
              tone="info"
              label={t('channels.qr.waiting', { time: new Date(leftMs).toISOString().slice(14, 19) })}
            />
          </View>
          <Text tone="slate" className="text-center">
            {t('channels.qr.scan')}
          </Text>
        </View>
      )}
      <Notice tone="warning" message={error && !isOver ? t('channels.qr.noSignal') : null} />
    </Sheet>
  );
}
