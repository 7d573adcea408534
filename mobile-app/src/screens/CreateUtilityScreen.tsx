import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function CreateUtilityScreen(): ReactElement {
  return (
    <Screen title="CreateUtility">
      <Skeleton />
    </Screen>
  );
}
