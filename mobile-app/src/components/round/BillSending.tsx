import { listBills } from '@core/api/bills';
import type { Period } from '@core/period';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SendBadge } from '@/components/bills/BillBadges';
import { useApiQuery } from '@/hooks/useApiQuery';

const POLL_MS = 2000;

/** Whether the bill has gone out on WhatsApp. Its place is kept, so that nothing jumps when the answer comes. */
export function BillSending(query: { customerId: string; period: Period }): ReactElement {
  const { data } = useApiQuery(
    listBills,
    { query },
    { pollMs: (page) => page?.items[0]?.sendStatus === 'queued' && POLL_MS },
  );
  const status = data?.items[0]?.sendStatus;
  return <View className="min-h-6">{status && <SendBadge status={status} />}</View>;
}
