import { useEffect, useEffectEvent } from 'react';

/** Open sheets and guarded forms, innermost last. */
const takers: (() => void)[] = [];

// Capturing puts this ahead of the router's own listener, which would leave the screen without asking.
window.addEventListener(
  'popstate',
  (event) => {
    const taker = takers.at(-1);
    if (!taker) return;
    event.stopImmediatePropagation();
    taker();
  },
  { capture: true },
);

/**
 * While `onBack` is set, the browser's Back (on Android, the phone's own) stays on the page and calls it.
 * Reloading or leaving the site cannot be held back, so with unsaved typing the browser asks its own question.
 */
export function useBrowserBack(onBack: (() => void) | null, isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);

  const isActive = onBack !== null;
  const notify = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isActive) return;
    const state: unknown = history.state;
    const { href } = location;
    const taker = (): void => {
      history.pushState(state, '', href);
      notify();
    };
    takers.push(taker);
    return () => void takers.splice(takers.indexOf(taker), 1);
  }, [isActive]);
}
