import type { LatLng } from '@/types/geo';

export interface LocationAccess {
  /** `foreground` includes iOS's "Allow Once", which an app cannot detect. */
  permission: 'undetermined' | 'denied' | 'foreground' | 'always';
  isApproximate: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export type LocationMode = 'trip' | 'recording';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  getCurrentPosition(): Promise<LatLng>;
  /** Starts or reconfigures the location task. The entry point routes its fixes. */
  startUpdates(mode: LocationMode): Promise<void>;
  stopUpdates(): Promise<void>;
}
