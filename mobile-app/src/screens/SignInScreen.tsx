import type { ReactElement } from 'react';

import { Screen, Skeleton } from '@/components/ui';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="SignIn">
      <Skeleton />
    </Screen>
  );
}
