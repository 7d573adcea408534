import { useIsFocused, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { useBrowserBack } from '@/hooks/useBrowserBack';

import { goBack } from './Screen';
import { DiscardDialog } from './Sheet';

type LeaveGuardProps = { dirty: boolean; busy?: boolean };

/** Asks before a screen with unsaved typing is left. It stands aside during a save, which may itself leave. */
export function LeaveGuard({ dirty, busy = false }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isGuarded = dirty && !busy;
  usePreventRemove(isGuarded, ({ data }) => setHeld(data.action));
  useBrowserBack(useIsFocused() && isGuarded ? () => goBack() : null, isGuarded);
  // Dispatch would name this screen as the source, and an outer stack ignores a source that it does not hold.
  const leave = (action: NavigationAction): void => navigation.dispatch({ ...action, source: action.source });
  return held && <DiscardDialog onConfirm={() => leave(held)} onClose={() => setHeld(null)} />;
}
