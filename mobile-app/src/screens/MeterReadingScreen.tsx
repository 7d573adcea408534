import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function MeterReadingScreen(): ReactElement {
  return (
    <Screen title="MeterReading">
      <Skeleton />
    </Screen>
  );
}
