import type { Reading } from '@core/api/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusTone } from '@/components/ui';

const TONES: Record<Reading['state'], StatusTone> = {
  pending_review: 'warning',
  confirmed: 'good',
  rejected: 'neutral',
};

export function ReadingBadge({ state }: { state: Reading['state'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES[state]} label={t(`readings.state.${state}`)} />;
}
