import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function BillScreen(): ReactElement {
  return (
    <Screen title="Bill">
      <Skeleton />
    </Screen>
  );
}
