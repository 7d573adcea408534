import { listAlerts } from '@core/api/dashboard';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertRow } from '@/components/dashboard/AlertRow';
import { EmptyState, List } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const alerts = usePagedQuery(listAlerts, {}, { pollMs: 30_000 });
  return (
    <List
      query={alerts}
      keyOf={({ id }) => id}
      renderItem={(alert) => <AlertRow alert={alert} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={t('dashboard.alerts.none')}
          message={t('dashboard.alerts.noneHint')}
        />
      }
    />
  );
}
