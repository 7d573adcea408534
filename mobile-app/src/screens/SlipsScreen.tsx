import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function SlipsScreen(): ReactElement {
  return (
    <Screen title="Slips">
      <Skeleton />
    </Screen>
  );
}
