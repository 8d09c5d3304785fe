import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/adapters/storage';
import type { AccountEntry, QueuedPing, QueuedTrack, Rejection, TripCommand } from '@/types/queue';
import { TrackBuilder, type TrackProgress } from '@/utils/trackBuilder';
import type { TripFormValues } from '@/utils/tripForm';

import { type AuthState, createAuthStore } from './authStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Recording extends AccountEntry {
  /** Epoch milliseconds on the phone's clock. */
  startedAt: number;
}

export interface TripDraft {
  tripId: string;
  values: TripFormValues;
}

export interface Stores {
  auth: StoreApi<AuthState>;
  device: StoreApi<DeviceState>;
  toast: StoreApi<ToastState>;
  recordingProgress: StoreApi<TrackProgress>;
  commands: PersistedStore<TripCommand[]>;
  pings: PersistedStore<QueuedPing[]>;
  tracks: PersistedStore<QueuedTrack[]>;
  rejections: PersistedStore<Rejection[]>;
  recording: PersistedStore<Recording | null>;
  lastPing: PersistedStore<{ tripId: string; time: number } | null>;
  tripDraft: PersistedStore<TripDraft | null>;
  /** The server's time minus the phone's. */
  clockOffsetMs: PersistedStore<number>;
  /** The address for which "Forgot password" requested a link. */
  passwordResetEmail: PersistedStore<string | null>;
}

export function createStores(storage: KeyValueStorage): Stores {
  return {
    auth: createAuthStore(),
    device: createDeviceStore(),
    toast: createToastStore(),
    recordingProgress: createStore(() => new TrackBuilder().getProgress()),
    commands: createPersistedStore<TripCommand[]>(storage, 'commands', []),
    pings: createPersistedStore<QueuedPing[]>(storage, 'pings', []),
    tracks: createPersistedStore<QueuedTrack[]>(storage, 'tracks', []),
    rejections: createPersistedStore<Rejection[]>(storage, 'rejections', []),
    recording: createPersistedStore<Recording | null>(storage, 'recording', null),
    lastPing: createPersistedStore<{ tripId: string; time: number } | null>(
      storage,
      'lastPing',
      null,
    ),
    tripDraft: createPersistedStore<TripDraft | null>(storage, 'tripDraft', null),
    clockOffsetMs: createPersistedStore(storage, 'clockOffsetMs', 0),
    passwordResetEmail: createPersistedStore<string | null>(storage, 'passwordResetEmail', null),
  };
}

export async function loadStores(stores: Stores): Promise<void> {
  const allStores: Stores[keyof Stores][] = Object.values(stores);
  await Promise.all(
    allStores.filter((store) => 'loadValue' in store).map((store) => store.loadValue()),
  );
}

export function selectAccountEntries<Entry extends AccountEntry>(
  entries: Entry[],
  accountId: string | null,
): Entry[] {
  return entries.filter((entry) => entry.accountId === accountId);
}

export function removeEntries<Entry extends AccountEntry>(
  store: PersistedStore<Entry[]>,
  removedEntries: AccountEntry[],
): Promise<void> {
  const ids = new Set(removedEntries.map((entry) => entry.id));
  return store.updateValue((entries) => entries.filter((entry) => !ids.has(entry.id)));
}
