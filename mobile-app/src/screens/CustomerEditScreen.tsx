import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function CustomerEditScreen(): ReactElement {
  return (
    <Screen title="CustomerEdit">
      <Skeleton />
    </Screen>
  );
}
