import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function InboxScreen(): ReactElement {
  return (
    <Screen title="Inbox" section="inbox">
      <Skeleton />
    </Screen>
  );
}
