import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function QrisSetupScreen(): ReactElement {
  return (
    <Screen title="QrisSetup">
      <Skeleton />
    </Screen>
  );
}
