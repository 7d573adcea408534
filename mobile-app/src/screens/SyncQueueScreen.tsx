import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function SyncQueueScreen(): ReactElement {
  return (
    <Screen title="SyncQueue" section="sync">
      <Skeleton />
    </Screen>
  );
}
