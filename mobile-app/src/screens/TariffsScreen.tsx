import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function TariffsScreen(): ReactElement {
  return (
    <Screen title="Tariffs" section="tariffs">
      <Skeleton />
    </Screen>
  );
}
