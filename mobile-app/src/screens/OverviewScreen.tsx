import { getDashboard } from '@core/api/dashboard';
import type { ReactElement } from 'react';

import { FirstSteps } from '@/components/dashboard/FirstSteps';
import { MonthFigures } from '@/components/dashboard/MonthFigures';
import { MyCashCard } from '@/components/reports/MyCashCard';
import { RoundProgress } from '@/components/round/RoundProgress';
import { Columns, QueryView, ScrollPage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';

/** A manager sees the month's money and then the round. An officer sees the round and their own cash. */
export function OverviewScreen(): ReactElement {
  const { isManager } = useSession();
  const dashboard = useApiQuery(getDashboard, {}, { enabled: isManager, pollMs: 15_000 });
  const isNew = dashboard.data?.activeCustomers === 0;
  return (
    <ScrollPage>
      {isManager && (
        <QueryView query={dashboard}>
          {(figures) => (
            <>
              {isNew && <FirstSteps hasTariff={figures.tariffCount > 0} />}
              <MonthFigures figures={figures} />
            </>
          )}
        </QueryView>
      )}
      <Columns first={<RoundProgress />} second={!isNew && <MyCashCard />} />
    </ScrollPage>
  );
}
