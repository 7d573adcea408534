import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './Sheet';

type LeaveGuardProps = { dirty: boolean; busy?: boolean };

/** Asks before a screen with unsaved typing is left. It stands aside during a save, which may itself leave. */
export function LeaveGuard({ dirty, busy = false }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty && !busy, ({ data }) => setHeld(data.action));
  // Dispatch would name this screen as the source, and an outer stack ignores a source that it does not hold.
  const leave = (action: NavigationAction): void => navigation.dispatch({ ...action, source: action.source });
  return held && <DiscardDialog onConfirm={() => leave(held)} onClose={() => setHeld(null)} />;
}
