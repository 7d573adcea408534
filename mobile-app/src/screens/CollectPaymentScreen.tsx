import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function CollectPaymentScreen(): ReactElement {
  return (
    <Screen title="CollectPayment">
      <Skeleton />
    </Screen>
  );
}
