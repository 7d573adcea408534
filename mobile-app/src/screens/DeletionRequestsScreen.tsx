import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function DeletionRequestsScreen(): ReactElement {
  return (
    <Screen title="DeletionRequests">
      <Skeleton />
    </Screen>
  );
}
