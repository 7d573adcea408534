import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function ReadingScreen(): ReactElement {
  return (
    <Screen title="Reading">
      <Skeleton />
    </Screen>
  );
}
