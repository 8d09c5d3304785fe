import { removeEntries, selectAccountEntries } from '@/stores';
import type { QueuedPing } from '@/types/queue';
import { isDefiniteRejection } from '@/utils/apiError';

import type { Core } from '../core';
import { queryKeys } from '../queryCache';

/** Small enough to get through a moment of weak signal. */
const BATCH_SIZE = 50;

/** Sends the signed-in account's pings, newest first. It rejects at the first retryable failure. */
export async function sendPings(core: Core): Promise<void> {
  for (;;) {
    const entries = listSendablePings(core);
    const tripId = entries[0]?.tripId;
    if (!tripId) return;
    const batch = entries.filter((entry) => entry.tripId === tripId).slice(0, BATCH_SIZE);
    try {
      await core.api.trips.uploadPings(
        tripId,
        batch.map((entry) => entry.ping),
      );
    } catch (error) {
      if (!isDefiniteRejection(error)) throw error;
    }
    await removeEntries(core.stores.pings, batch);
    core.cache.refetchQueries(queryKeys.currentTrips);
  }
}

/** The server would discard the pings of a trip whose start is still queued. */
function listSendablePings({ stores, session }: Core): QueuedPing[] {
  const unstartedTripIds = stores.commands
    .getState()
    .filter((command) => command.kind === 'start')
    .map((command) => command.tripId);
  return selectAccountEntries(stores.pings.getState(), session.getSignedInAccountId())
    .filter((entry) => !unstartedTripIds.includes(entry.tripId))
    .reverse();
}
