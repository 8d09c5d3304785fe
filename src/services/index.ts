import { matchQuery } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import { coalesceCalls } from '@/utils/async';
import { logError } from '@/utils/logError';

import { type Core, createCore } from './core';
import { LiveUpdates } from './liveUpdates';
import { LocationTask } from './locationTask';
import { PushRegistration } from './pushRegistration';
import { queryKeys } from './queryCache';
import { OfflineQueue } from './queue/offlineQueue';
import { Recorder } from './recorder';
import { ReminderScheduler } from './reminderScheduler';

export interface Services extends Core {
  queue: OfflineQueue;
  recorder: Recorder;
  locationTask: LocationTask;
  reminders: ReminderScheduler;
  pushRegistration: PushRegistration;
  liveUpdates: LiveUpdates;
}

const servicesByAdapters = new WeakMap<Adapters, Services>();

/** Returns the one instance that the screens and the headless tasks of a process share. */
export function getServices(adapters: Adapters): Services {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}

function createServices(adapters: Adapters): Services {
  const core = createCore(adapters);
  const queue = new OfflineQueue(core);
  const recorder = new Recorder(core);
  const services = {
    ...core,
    queue,
    recorder,
    locationTask: new LocationTask(core, queue, recorder),
    reminders: new ReminderScheduler(core),
    pushRegistration: new PushRegistration(core),
    liveUpdates: new LiveUpdates(core),
  };
  syncDeviceOnStateChange(services);
  return services;
}

/** Location updates, reminders and the background flush follow the state, with or without screens. */
function syncDeviceOnStateChange(services: Services): void {
  const { adapters, stores, cache, queue, locationTask, reminders } = services;
  const syncBackgroundFlush = coalesceCalls(() =>
    adapters.device.setBackgroundFlushEnabled(queue.hasEntries()),
  );

  function syncDevice(): void {
    const { status } = stores.auth.getState();
    if (status === 'loading') return;
    locationTask.syncUpdates().catch(logError);
    reminders.syncReminders().catch(logError);
    // Unreadable storage may hide queue entries.
    if (status !== 'unreadable') syncBackgroundFlush().catch(logError);
  }

  const { auth, commands, pings, tracks, recording, clockOffsetMs } = stores;
  for (const store of [auth, commands, pings, tracks, recording, clockOffsetMs])
    store.subscribe(syncDevice);
  stores.device.subscribe((state, previousState) => {
    if (state.pushStatus !== previousState.pushStatus) syncDevice();
  });
  cache.client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && matchQuery({ queryKey: queryKeys.currentTrips }, query)) syncDevice();
  });
}
