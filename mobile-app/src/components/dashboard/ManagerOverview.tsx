import { getDashboard } from '@core/api/dashboard';
import type { ReactElement } from 'react';

import { MyCashCard } from '@/components/reports/MyCashCard';
import { RoundProgress } from '@/components/round/RoundProgress';
import { Columns, QueryView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

import { FirstSteps } from './FirstSteps';
import { MonthFigures } from './MonthFigures';

/** The month's money, then the round, which a manager may also be walking with no signal. */
export function ManagerOverview(): ReactElement {
  const dashboard = useApiQuery(getDashboard, {}, { pollMs: 15_000 });
  const isNew = dashboard.data?.activeCustomers === 0;
  return (
    <>
      <QueryView query={dashboard}>
        {(figures) => (
          <>
            {isNew && <FirstSteps hasTariff={figures.tariffCount > 0} />}
            <MonthFigures figures={figures} />
          </>
        )}
      </QueryView>
      {!isNew && <Columns first={<RoundProgress />} second={<MyCashCard />} />}
    </>
  );
}
