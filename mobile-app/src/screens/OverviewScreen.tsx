import type { ReactElement } from 'react';

import { ManagerOverview } from '@/components/dashboard/ManagerOverview';
import { OfficerOverview } from '@/components/dashboard/OfficerOverview';
import { ScrollPage } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

export function OverviewScreen(): ReactElement {
  return <ScrollPage>{useSession().isManager ? <ManagerOverview /> : <OfficerOverview />}</ScrollPage>;
}
