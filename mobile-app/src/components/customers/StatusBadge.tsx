import type { CustomerStatus } from '@core/api/customers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '@/components/ui';

const TONES: Record<CustomerStatus, StatusTone> = {
  active: 'good',
  inactive: 'neutral',
  disconnected: 'danger',
};

export function StatusBadge({ status }: { status: CustomerStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`customers.status.${status}`)} />;
}
