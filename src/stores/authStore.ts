import { createStore, type StoreApi } from 'zustand';

export interface AuthState {
  /** `unreadable` means that storage failed, as on a locked phone. It is not a sign-out. */
  status: 'loading' | 'unreadable' | 'signedIn' | 'signedOut';
  /** The owner of the data on this phone. It stays set when the session expires. */
  accountId: string | null;
  token: string | null;
}

export function createAuthStore(): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({ status: 'loading', accountId: null, token: null }));
}
