import type { ReactElement } from 'react';

import { ScrollPage, Skeleton } from '@/components/ui';

export function TasksScreen(): ReactElement {
  return (
    <ScrollPage>
      <Skeleton />
    </ScrollPage>
  );
}
