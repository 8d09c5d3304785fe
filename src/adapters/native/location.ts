import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { LocationFix } from '@/types/geo';

import type { LocationAccess, LocationMode, LocationService } from '../location';

// Pings and recording share one task: on Android two tasks take each other's fixes.
const LOCATION_TASK_NAME = 'backby-location';

const MODE_SETTINGS: Record<LocationMode, { intervalMs: number; notificationTitle: string }> = {
  trip: { intervalMs: MINUTE_MS, notificationTitle: 'BackBy is saving your location' },
  recording: { intervalMs: 5 * SECOND_MS, notificationTitle: 'BackBy is recording your track' },
};

/** Must run while the entry file loads: an event for an undefined task unregisters the task. */
export function defineLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    handleFixes(convertLocations(data?.locations ?? [])),
  );
}

export const location: LocationService = {
  async getAccess() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: getPermission(foreground, background),
      isApproximate:
        foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse',
      isServiceEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getCurrentPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: 100 })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  startUpdates: (mode) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      ...(Platform.OS === 'android'
        ? // The default distance of 50 m would report nothing for someone who cannot move.
          { timeInterval: MODE_SETTINGS[mode].intervalMs, distanceInterval: 0 }
        : // iOS ignores timeInterval. Android would lose deferred fixes when it ends the process.
          { deferredUpdatesInterval: MODE_SETTINGS[mode].intervalMs }),
      // iOS pauses by default and never resumes.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: MODE_SETTINGS[mode].notificationTitle,
        notificationBody: 'This continues with the screen off.',
        notificationColor: colors.brand.DEFAULT,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};

function getPermission(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse,
): LocationAccess['permission'] {
  if (foreground.granted) return background.granted ? 'always' : 'foreground';
  return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** A negative accuracy marks an invalid fix on iOS, and zero an unknown accuracy on Android. */
function convertLocations(locations: Location.LocationObject[]): LocationFix[] {
  return locations
    .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
    .map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy || null,
      timestamp: Math.round(timestamp),
    }));
}
