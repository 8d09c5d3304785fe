import { removeEntries, selectAccountEntries } from '@/stores';
import type { Trip } from '@/types/api';
import type { TripCommand } from '@/types/queue';
import { isDefiniteRejection, isNotFound } from '@/utils/apiError';
import { logError } from '@/utils/logError';
import { findQueuedDueAt, isEndCommand } from '@/utils/openTrip';

import type { Core } from '../core';
import { queryKeys } from '../queryCache';
import { recordRejection } from './rejections';

const REJECTION_TITLES: Record<TripCommand['kind'], string> = {
  start: "Your trip didn't start — nobody will be alerted",
  extend: "Your trip wasn't extended",
  'check-in': "Your check-in wasn't accepted",
  cancel: "Your trip wasn't cancelled",
};

/** Sends the signed-in account's commands in order. It rejects at the first retryable failure. */
export async function sendCommands(core: Core): Promise<void> {
  const { stores, session, cache } = core;
  for (;;) {
    const [command] = selectAccountEntries(
      stores.commands.getState(),
      session.getSignedInAccountId(),
    );
    if (!command) return;
    try {
      const trip = await sendCommand(core, command);
      if (trip.id !== command.tripId)
        throw new Error(`the response to ${command.kind} is not the trip`);
      if (trip.owner_id === stores.auth.getState().accountId) await cache.storeTrip(trip);
      // A confirmed command makes an earlier "didn't start" for the trip untrue.
      await stores.rejections
        .updateValue((all) => all.filter(({ plan }) => plan?.id !== trip.id))
        .catch(logError);
    } catch (error) {
      if (!isDefiniteRejection(error)) throw error;
      await handleRejection(core, command, error);
    }
    await removeEntries(stores.commands, [command]);
  }
}

async function sendCommand({ api, session, stores }: Core, command: TripCommand): Promise<Trip> {
  if (command.kind === 'extend') {
    return api.trips.extendTrip(command.tripId, {
      due_at: command.dueAt,
      requested_at: command.requestedAt,
    });
  }
  if (command.kind === 'start') {
    // The first due time may have passed while offline, and the server would refuse it.
    const due_at =
      findQueuedDueAt(stores.commands.getState(), command.tripId) ?? command.plan.due_at;
    await api.trips.savePlan({ ...command.plan, due_at });
    if (session.getSignedInAccountId() !== command.accountId) {
      throw new Error('the account changed between saving the plan and starting it');
    }
  }
  return api.trips.sendCommand(command.tripId, command.kind);
}

async function handleRejection(core: Core, command: TripCommand, error: unknown): Promise<void> {
  core.cache.refetchQueries(queryKeys.trips);
  if (isRedundant(core, command, error)) return;
  await recordRejection(core, command, error, {
    title: REJECTION_TITLES[command.kind],
    plan: command.kind === 'start' ? command.plan : undefined,
  });
}

/** Whether the server is already in the state that the rejected command asked for. */
function isRedundant({ cache }: Core, command: TripCommand, error: unknown): boolean {
  if (command.kind === 'extend') {
    const trip = cache.getCurrentTrips()?.find(({ id }) => id === command.tripId);
    return trip !== undefined && Date.parse(trip.due_at) >= Date.parse(command.dueAt);
  }
  // An end that superseded an unsent start has no trip to end.
  return isEndCommand(command) && isNotFound(error);
}
