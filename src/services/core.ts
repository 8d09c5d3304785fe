import type { Adapters } from '@/adapters';
import { createStores, selectAccountEntries, type Stores } from '@/stores';
import type { OpenTrip } from '@/types/queue';
import { logError } from '@/utils/logError';
import { deriveOpenTrip } from '@/utils/openTrip';

import { type Api, createApi } from './api';
import { createHttpClient } from './api/client';
import { QueryCache } from './queryCache';
import { ServerClock } from './serverClock';
import { Session } from './session';

/** What every service depends on. None of it needs a mounted component. */
export interface Core {
  adapters: Adapters;
  stores: Stores;
  clock: ServerClock;
  cache: QueryCache;
  session: Session;
  api: Api;
}

export function createCore(adapters: Adapters): Core {
  const stores = createStores(adapters.storage);
  const clock = new ServerClock(stores.clockOffsetMs);
  const cache = new QueryCache(adapters.storage, () => stores.device.getState().isOnline);
  const session = new Session(adapters, stores, cache);
  const http = createHttpClient(adapters.network, {
    getToken: () => stores.auth.getState().token,
    isInForeground: () => adapters.device.isInForeground(),
    onServerTime: (serverTime, requestedAt) => clock.recordSample(serverTime, requestedAt),
    onTokenRejected: (token) => session.expireToken(token).catch(logError),
  });
  return { adapters, stores, clock, cache, session, api: createApi(http) };
}

export function getOpenTrip({ stores, cache }: Core): OpenTrip | null {
  const commands = selectAccountEntries(
    stores.commands.getState(),
    stores.auth.getState().accountId,
  );
  return deriveOpenTrip(cache.getCurrentTrips() ?? [], commands);
}
