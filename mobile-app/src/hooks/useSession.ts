import type { User, Utility } from '@core/api/accounts';
import { createContext, useContext } from 'react';

export type Session = { user: User; utility: Utility; isManager: boolean };

export const SessionContext = createContext<Session | null>(null);

/** The signed-in user and their utility, on any screen behind sign-in. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside the signed-in screens');
  return session;
}
