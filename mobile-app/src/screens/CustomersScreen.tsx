import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function CustomersScreen(): ReactElement {
  return (
    <Screen title="Customers" section="customers">
      <Skeleton />
    </Screen>
  );
}
