import { useMemo } from 'react';
import { useStore } from 'zustand';

import { selectAccountEntries } from '@/stores';
import type { PersistedStore } from '@/stores/persistedStore';
import type { AccountEntry } from '@/types/queue';

import { useAuth } from './useServices';

/** The current account's entries in one of the queue's stores. */
export function useAccountEntries<Entry extends AccountEntry>(
  store: PersistedStore<Entry[]>,
): Entry[] {
  const entries = useStore(store);
  const { accountId } = useAuth();
  return useMemo(() => selectAccountEntries(entries, accountId), [entries, accountId]);
}
