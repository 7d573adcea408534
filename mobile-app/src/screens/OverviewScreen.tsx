import type { ReactElement } from 'react';

import { ScrollPage, Skeleton } from '@/components/ui';

export function OverviewScreen(): ReactElement {
  return (
    <ScrollPage>
      <Skeleton />
    </ScrollPage>
  );
}
