import type { CustomerLabel } from '@core/api/customers';
import { getPayment, type Payment } from '@core/api/payments';
import { receiptNumber } from '@core/receipt-number';

import type { Loadable } from '@/components/ui';

import { useApiQuery } from './useApiQuery';
import { useRoundState } from './useRound';

export type Receipt = Pick<
  Payment,
  | 'customerId'
  | 'receiptNo'
  | 'amount'
  | 'method'
  | 'status'
  | 'covered'
  | 'balanceAfter'
  | 'paidAt'
  | 'reversedAt'
> & { customer: CustomerLabel | undefined; receivedByName: string | null; isSynced: boolean };

/** From the queue while the cash waits there, and afterwards from the server. */
export function useReceipt(id: string): Loadable<Receipt> {
  const isLoaded = useRoundState((state) => state.isLoaded);
  const item = useRoundState(({ cash }) => cash.get(id));
  const isWaiting = useRoundState(({ waiting }) => waiting.some((other) => other.id === id));
  const customer = useRoundState(({ customers }) => item && customers.get(item.payload.customerId));
  const { data, error, refetch } = useApiQuery(
    getPayment,
    { params: { id } },
    { enabled: isLoaded && !isWaiting },
  );

  if (data) return { data: { ...data, isSynced: true }, error, refetch };
  if (!item) return { data: undefined, error, refetch };
  const receipt: Receipt = {
    ...item.payload,
    receiptNo: receiptNumber(id),
    status: 'succeeded',
    covered: item.covered,
    balanceAfter: item.balanceAfter,
    reversedAt: null,
    customer,
    receivedByName: item.ownerName,
    isSynced: !isWaiting,
  };
  return { data: receipt, error: null, refetch };
}
