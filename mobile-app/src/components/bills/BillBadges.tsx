import type { Bill, SendStatus } from '@core/api/bills';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '@/components/ui';

const BILL_TONES: Record<Bill['status'], StatusTone> = {
  issued: 'warning',
  partially_paid: 'info',
  paid: 'good',
  void: 'neutral',
};

const SEND_TONES: Record<SendStatus, StatusTone> = {
  not_sent: 'neutral',
  queued: 'warning',
  sent: 'info',
  delivered: 'good',
  failed: 'danger',
};

export function BillBadge({ status }: { status: Bill['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={BILL_TONES[status]} label={t(`bills.status.${status}`)} />;
}

export function SendBadge({ status }: { status: SendStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge icon={MessageCircle} tone={SEND_TONES[status]} label={t(`bills.send.${status}`)} />;
}
