import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function RunScreen(): ReactElement {
  return (
    <Screen title="Run">
      <Skeleton />
    </Screen>
  );
}
