import { createStore, type StoreApi } from 'zustand';

import type { LocationAccess } from '@/adapters/location';

export interface DeviceState {
  isOnline: boolean;
  /** Null until the first check. */
  locationAccess: LocationAccess | null;
  /** The system refused to start location updates despite the permission. */
  hasLocationFailed: boolean;
  /** `on` means that the server holds this phone's token; `unavailable` that the phone has none. */
  pushStatus: 'unknown' | 'on' | 'refused' | 'unavailable';
  /** A route to open as soon as the user is signed in. */
  pendingRoute: string | null;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    locationAccess: null,
    hasLocationFailed: false,
    pushStatus: 'unknown',
    pendingRoute: null,
  }));
}
