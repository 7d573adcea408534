import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { fontFiles } from '@/constants/font-files';
import { restoreLanguage } from '@/i18n/language';
import { watchDevice } from '@/services/queries';
import { greetServer, restoreServer } from '@/services/server';
import { serverStore } from '@/services/server-store';
import { refreshSession, restoreSession } from '@/services/session';
import { sessionStore } from '@/services/session-store';

/** Reads what the device remembers, then keeps the account and the server's clock fresh. True once screens can show. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const restored = useStore(sessionStore, (state) => state.restored);
  const userId = useStore(sessionStore, ({ me }) => me?.user.id);
  const origin = useStore(serverStore, (state) => state.origin);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), restoreServer()]).then(restoreSession);
    return watchDevice();
  }, []);

  // As a query, this runs again on reconnecting, on coming back to the app, and after every save.
  useQuery({
    queryKey: ['session', origin, userId],
    queryFn: () => Promise.all([greetServer(), refreshSession()]),
    enabled: restored && origin !== null,
  });

  return restored && (hasFonts || fontError !== null);
}
