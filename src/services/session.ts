import type { Adapters } from '@/adapters';
import { loadStores, type Stores } from '@/stores';
import { STORAGE_KEY_PREFIX } from '@/stores/persistedStore';
import type { SessionResponse } from '@/types/api';
import { coalesceCalls } from '@/utils/async';
import { logError } from '@/utils/logError';

import { type QueryCache, queryKeys } from './queryCache';

const TOKEN_KEY = `${STORAGE_KEY_PREFIX}token`;
const ACCOUNT_ID_KEY = `${STORAGE_KEY_PREFIX}accountId`;

/** Stores the session, and keeps the cached data to one account at a time. */
export class Session {
  private isDataRestored = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly stores: Stores,
    private readonly cache: QueryCache,
  ) {}

  /** Loads the stored state if that has not succeeded yet. It never rejects. */
  readonly restoreState = coalesceCalls(async () => {
    const { auth } = this.stores;
    if (['signedIn', 'signedOut'].includes(auth.getState().status)) return;
    try {
      if (!this.isDataRestored) await this.restoreData();
      const token = await this.readToken();
      auth.setState({ status: token ? 'signedIn' : 'signedOut', token });
    } catch (error) {
      logError(error);
      auth.setState({ status: 'unreadable' });
    }
  });

  /** Returns the account whose token requests carry now, or null. */
  getSignedInAccountId(): string | null {
    const { token, accountId } = this.stores.auth.getState();
    return token ? accountId : null;
  }

  requireAccountId(): string {
    const { accountId } = this.stores.auth.getState();
    if (!accountId) throw new Error('accountId is null: no account has signed in');
    return accountId;
  }

  async beginSession({ token, profile }: SessionResponse): Promise<void> {
    if (this.stores.auth.getState().accountId !== profile.id) await this.endSession();
    await this.adapters.secureStorage.setItem(TOKEN_KEY, token);
    await this.adapters.storage.setItem(ACCOUNT_ID_KEY, profile.id);
    this.cache.client.setQueryData(queryKeys.profile, profile);
    this.stores.auth.setState({ status: 'signedIn', accountId: profile.id, token });
    this.cache.refetchQueries();
  }

  /** Forgets the account and its cached data. Its queue entries stay until it signs in again. */
  async endSession(): Promise<void> {
    this.stores.auth.setState({ status: 'signedOut', accountId: null, token: null });
    this.stores.device.setState({ pushStatus: 'unknown' });
    await this.cache.clearData();
    await this.adapters.storage.removeItem(ACCOUNT_ID_KEY);
    await this.adapters.secureStorage.removeItem(TOKEN_KEY);
    await this.stores.tripDraft.updateValue(() => null);
    await this.stores.lastPing.updateValue(() => null);
    await this.adapters.files.clearCaches().catch(logError);
  }

  /** Returns to sign-in but keeps the account's data, so that pings and reminders continue. */
  async expireToken(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.stores.auth.getState().token) return;
    this.stores.auth.setState({ status: 'signedOut', token: null });
    await this.adapters.secureStorage.removeItem(TOKEN_KEY);
  }

  private async restoreData(): Promise<void> {
    await loadStores(this.stores);
    const accountId = await this.adapters.storage.getItem(ACCOUNT_ID_KEY);
    if (accountId) await this.cache.restoreFromStorage();
    this.stores.auth.setState({ accountId });
    this.isDataRestored = true;
  }

  private async readToken(): Promise<string | null> {
    if (this.stores.auth.getState().accountId)
      return this.adapters.secureStorage.getItem(TOKEN_KEY);
    // The iOS keychain survives a reinstall, but the account id does not.
    await this.adapters.secureStorage.removeItem(TOKEN_KEY);
    return null;
  }
}
