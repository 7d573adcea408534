import type { InboundMessage } from '@core/api/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

const TONES = {
  new: 'danger',
  matched: 'warning',
  converted: 'good',
  held: 'info',
  rejected: 'neutral',
  replaced: 'neutral',
} as const;

export function InboxBadge({ item: { state, reason } }: { item: InboundMessage }): ReactElement {
  const { t } = useTranslation();
  const shown = reason === 'held' || reason === 'replaced' ? reason : state;
  return <Badge tone={TONES[shown]} label={t(`channels.inbox.state.${shown}`)} />;
}
