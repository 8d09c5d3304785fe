import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/adapters/storage';

/** A release that changes a stored format must read the values under the old prefix first. */
export const STORAGE_KEY_PREFIX = 'backby.v1.';

export interface PersistedStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Reads the stored value once. A failed read is retried by the next call. */
  loadValue(): Promise<Value>;
  /** Resolves once the value is on disk. If the write fails, the value still changes in memory. */
  updateValue(update: (value: Value) => Value): Promise<void>;
}

/**
 * Unlike zustand's `persist`, an update waits for the stored value to load, so that a headless task
 * cannot overwrite it with the initial value.
 */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  name: string,
  initialValue: Value,
): PersistedStore<Value> {
  const key = STORAGE_KEY_PREFIX + name;
  const store = createStore<Value>(() => initialValue);
  const mutex = new Mutex();
  let isLoaded = false;

  async function readOnce(): Promise<Value> {
    if (!isLoaded) {
      const json = await storage.getItem(key);
      if (json !== null) store.setState(JSON.parse(json), true);
      isLoaded = true;
    }
    return store.getState();
  }

  return {
    ...store,
    loadValue: () => mutex.runExclusive(readOnce),
    updateValue: (update) =>
      mutex.runExclusive(async () => {
        const value = update(await readOnce());
        store.setState(value, true);
        await storage.setItem(key, JSON.stringify(value));
      }),
  };
}
