import type { ReactElement } from 'react';

import { ScrollPage, Skeleton } from '@/components/ui';

export function AlertsScreen(): ReactElement {
  return (
    <ScrollPage>
      <Skeleton />
    </ScrollPage>
  );
}
