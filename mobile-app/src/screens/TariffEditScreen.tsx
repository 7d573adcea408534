import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function TariffEditScreen(): ReactElement {
  return (
    <Screen title="TariffEdit">
      <Skeleton />
    </Screen>
  );
}
