import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui';
import { useWaitingItems } from '@/hooks/useRound';

import { QueueRow } from './QueueRow';

/** One customer's readings and cash that the server does not have yet. */
export function WaitingItems({ customerId }: { customerId: string }): ReactElement | null {
  const items = useWaitingItems().filter(({ payload }) => payload.customerId === customerId);
  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.map((item) => (
        <QueueRow key={item.id} item={item} isOnCustomer />
      ))}
    </RowGroup>
  );
}
