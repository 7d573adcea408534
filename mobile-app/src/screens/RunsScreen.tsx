import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function RunsScreen(): ReactElement {
  return (
    <Screen title="Runs" section="runs">
      <Skeleton />
    </Screen>
  );
}
