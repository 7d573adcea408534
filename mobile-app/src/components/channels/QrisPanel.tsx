import { createQr, type Qr } from '@core/api/qris';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { errorText } from '@/lib/error-text';
import { newId } from '@/lib/id';
import { call } from '@/services/api';

import { QrSheet } from './QrSheet';

type QrisPanelProps = { customerId: string; amount: number; onPaid: (paymentId: string) => void };

/** The QR is made on a tap and shown over the form, so the amount cannot change under it. */
export function QrisPanel({ customerId, amount, onPaid }: QrisPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [qr, setQr] = useState<Qr | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const showQr = async (): Promise<void> => {
    setFailure(null);
    setQr(null);
    try {
      setQr(await call(createQr, { body: { id: newId(), customerId, amount } }));
    } catch (error) {
      setFailure(errorText(error));
    }
  };

  return (
    <>
      <Notice
        tone={isOnline ? 'danger' : 'warning'}
        message={isOnline ? failure : t('channels.qr.offline')}
      />
      <Button icon={QrCode} label={t('channels.qr.show', { amount })} onPress={showQr} />
      {qr && <QrSheet qr={qr} onPaid={onPaid} onRenew={showQr} onClose={() => setQr(null)} />}
    </>
  );
}
