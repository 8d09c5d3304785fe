import { matchQuery, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { KeyValueStorage } from '@/adapters/storage';
import { SECOND_MS } from '@/constants/time';
import { STORAGE_KEY_PREFIX } from '@/stores/persistedStore';
import type { Trip } from '@/types/api';
import { isDefiniteRejection } from '@/utils/apiError';
import { coalesceCalls, getRetryDelayMs } from '@/utils/async';
import { logError } from '@/utils/logError';

const STORAGE_KEY = `${STORAGE_KEY_PREFIX}queryCache`;
const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 10 * SECOND_MS;

/** The first element of a key is the resource name that the server's events use. */
export const queryKeys = {
  profile: ['profile'],
  contactLinks: ['contact_links'],
  alerts: ['alerts'],
  trips: ['trips'],
  currentTrips: ['trips', 'current'],
  endedTrips: ['trips', 'ended'],
  pings: ['pings'],
  walks: ['walks'],
  lastWalkResults: ['walks', 'last_results'],
  tracks: ['tracks'],
  trackSearch: ['tracks', 'search'],
  currentPosition: ['current_position'],
} as const;

const PERSISTED_KEYS: QueryKey[] = [
  queryKeys.profile,
  queryKeys.contactLinks,
  queryKeys.alerts,
  queryKeys.currentTrips,
  queryKeys.lastWalkResults,
];

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Server data. The part that a cold start needs without signal is saved on every change. */
export class QueryCache {
  readonly client: QueryClient;

  constructor(
    private readonly storage: KeyValueStorage,
    isOnline: () => boolean,
  ) {
    this.client = new QueryClient({
      defaultOptions: {
        // `always`, because the connectivity hint can be wrong and must not block a request.
        queries: {
          networkMode: 'always',
          staleTime: STALE_TIME_MS,
          retry: (count, error) =>
            count < MAX_RETRY_COUNT && isOnline() && !isDefiniteRejection(error),
          retryDelay: getRetryDelayMs,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    });
    for (const key of PERSISTED_KEYS) this.client.setQueryDefaults(key, { gcTime: Infinity });
    this.client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (PERSISTED_KEYS.some((queryKey) => matchQuery({ queryKey }, event.query))) {
        this.saveToStorage().catch(logError);
      }
    });
  }

  async restoreFromStorage(): Promise<void> {
    const queries: StoredQuery[] = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
    for (const { queryKey, data, updatedAt } of queries) {
      this.client.setQueryData(queryKey, data, { updatedAt });
    }
    this.refetchQueries();
  }

  async clearData(): Promise<void> {
    this.client.clear();
    await this.saveToStorage();
  }

  /** Returns undefined until the trips have been fetched or restored. */
  getCurrentTrips(): Trip[] | undefined {
    return this.client.getQueryData(queryKeys.currentTrips);
  }

  /** Resolves once the trip is on disk. */
  async storeTrip(trip: Trip): Promise<void> {
    // A list that was requested earlier must not replace this newer state.
    await this.client.cancelQueries({ queryKey: queryKeys.currentTrips });
    const otherTrips = (this.getCurrentTrips() ?? []).filter(({ id }) => id !== trip.id);
    this.client.setQueryData(
      queryKeys.currentTrips,
      trip.ended_at ? otherTrips : [trip, ...otherTrips],
    );
    await this.saveToStorage().catch(logError);
    this.refetchQueries(queryKeys.trips);
  }

  /** Marks the queries under `queryKey`, or all queries, as stale and refetches those in use. */
  refetchQueries(queryKey?: QueryKey): void {
    this.client.invalidateQueries({ queryKey }).catch(logError);
  }

  // Not `dehydrate`: it also stores the last error, and an axios error holds the session token.
  private readonly saveToStorage = coalesceCalls(() => {
    const queries = PERSISTED_KEYS.flatMap((queryKey): StoredQuery[] => {
      const state = this.client.getQueryState(queryKey);
      return state?.data ? [{ queryKey, data: state.data, updatedAt: state.dataUpdatedAt }] : [];
    });
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(queries));
  });
}
