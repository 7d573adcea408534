import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

/** Screens with nothing typed on them, where a reload costs nothing. */
const RESTING_PLACES = ['/', '/tasks'];
/** A browser will not switch workers while the old one is still loading the screen. */
const SETTLE_MS = 1500;

/** Calls back with the way to switch, once a new release has been downloaded whole. */
async function watchForRelease(onReady: (apply: () => void) => void): Promise<void> {
  const workers = navigator.serviceWorker;
  let controller = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (controller) onReady(() => window.location.reload());
    controller = workers.controller;
  });

  const registration = await workers.register('/sw.js');
  const offerWaiting = (): void => {
    const { waiting } = registration;
    if (waiting && controller) onReady(() => waiting.postMessage({ type: 'SKIP_WAITING' }));
  };
  const followInstall = (): void => registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  followInstall();
  registration.addEventListener('updatefound', followInstall);

  const look = (): void => void registration.update().catch(() => undefined);
  window.addEventListener('online', look);
  document.addEventListener('visibilitychange', look);
}

/** Keeps the app itself on the device, and moves to a new release between two doors, never in the middle of one. */
export function AppUpdates(): null {
  const [release, setRelease] = useState<{ apply: () => void } | null>(null);
  const isResting = RESTING_PLACES.includes(usePathname());

  useEffect(() => {
    // A browser that allows no service worker still runs the app, but needs signal to open it.
    if (!__DEV__) watchForRelease((apply) => setRelease({ apply })).catch(() => undefined);
  }, []);

  useEffect(() => {
    if (!isResting || !release) return;
    const timer = setTimeout(release.apply, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [release, isResting]);
  return null;
}
