import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function ReceiptScreen(): ReactElement {
  return (
    <Screen title="Receipt">
      <Skeleton />
    </Screen>
  );
}
