import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { AuthState } from '@/stores/authStore';
import type { DeviceState } from '@/stores/deviceStore';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppRoot');
  return services;
}

export function useAuth(): AuthState {
  return useStore(useServices().stores.auth);
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useStore(useServices().stores.device, (state) => state[key]);
}
