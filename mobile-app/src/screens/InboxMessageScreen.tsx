import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function InboxMessageScreen(): ReactElement {
  return (
    <Screen title="InboxMessage">
      <Skeleton />
    </Screen>
  );
}
