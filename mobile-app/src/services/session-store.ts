import type { getMe } from '@core/api/accounts';
import type { ResponseOf } from '@core/api/endpoint';
import { createStore } from 'zustand';

export type Me = ResponseOf<typeof getMe>;

type SessionState = {
  /** False until the stored session has been read. */
  restored: boolean;
  token: string | null;
  me: Me | null;
  /** The server ended the session, which Sign-in then explains. */
  expired: boolean;
};

/** Who is signed in. Screens read it through `useSession`; only the session service writes it. */
export const sessionStore = createStore<SessionState>(() => ({
  restored: false,
  token: null,
  me: null,
  expired: false,
}));
