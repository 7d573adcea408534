import { getBill } from '@core/api/bills';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillActions } from '@/components/bills/BillActions';
import { BillBreakdown } from '@/components/bills/BillBreakdown';
import { BillChanges } from '@/components/bills/BillChanges';
import { BillReading } from '@/components/bills/BillReading';
import { BillSummary } from '@/components/bills/BillSummary';
import { CustomerLink } from '@/components/customers/CustomerLink';
import { Columns, QueryView, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';

export function BillScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const { isManager } = useSession();
  const query = useApiQuery(
    getBill,
    { params: { id } },
    { pollMs: (bill) => bill?.sendStatus === 'queued' && 3000 },
  );
  return (
    <Screen
      title={t('bills.one')}
      subtitle={query.data && format.period(query.data.period)}
      parent={query.data && `/customers/${query.data.customerId}`}
      action={isManager && query.data && <BillActions bill={query.data} />}
    >
      <QueryView query={query}>
        {(bill) => (
          <Columns
            first={
              <>
                <CustomerLink customer={bill.customer} />
                <BillSummary bill={bill} />
                {bill.status !== 'void' && <BillBreakdown bill={bill} />}
              </>
            }
            second={
              <>
                {bill.status !== 'void' && <BillReading bill={bill} />}
                <BillChanges bill={bill} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
