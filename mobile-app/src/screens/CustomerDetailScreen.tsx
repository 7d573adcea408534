import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function CustomerDetailScreen(): ReactElement {
  return (
    <Screen title="CustomerDetail">
      <Skeleton />
    </Screen>
  );
}
