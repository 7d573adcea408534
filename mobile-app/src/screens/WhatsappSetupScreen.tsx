import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function WhatsappSetupScreen(): ReactElement {
  return (
    <Screen title="WhatsappSetup">
      <Skeleton />
    </Screen>
  );
}
