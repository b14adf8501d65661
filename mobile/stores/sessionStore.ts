import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SessionState {
  /** Becomes `signedIn` only after the account's queue, cache and active run are restored. */
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The server ended the session. The account's data stays on the phone for the next sign-in. */
  isExpired: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring', isExpired: false }));
}
