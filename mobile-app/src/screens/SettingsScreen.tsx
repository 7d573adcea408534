import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" section="settings">
      <Skeleton />
    </Screen>
  );
}
