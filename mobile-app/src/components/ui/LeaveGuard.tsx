import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './Sheet';

/** Asks before a screen with unsaved typing is left. `isDirty` is read at that moment, so a save can leave at once. */
export function LeaveGuard({
  dirty,
  isDirty,
}: {
  dirty: boolean;
  isDirty?: () => boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => {
    if (isDirty?.() === false) navigation.dispatch(data.action);
    else setHeld(data.action);
  });
  return held && <DiscardDialog onConfirm={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />;
}
