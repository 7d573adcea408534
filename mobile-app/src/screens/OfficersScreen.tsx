import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function OfficersScreen(): ReactElement {
  return (
    <Screen title="Officers" section="officers">
      <Skeleton />
    </Screen>
  );
}
