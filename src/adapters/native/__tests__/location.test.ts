import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, location } from '../location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

test('updates override the defaults that stop tracking on a stationary phone', async () => {
  await location.startUpdates('trip');

  const options = Location.startLocationUpdatesAsync.mock.calls[0][1];
  expect(options).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
  expect(options.distanceInterval).toBe(Platform.OS === 'android' ? 0 : undefined);
});

test.each([
  [-1, []],
  [0, [{ lat: 1, lng: 2, accuracyM: null, timestamp: 11 }]],
  [8, [{ lat: 1, lng: 2, accuracyM: 8, timestamp: 11 }]],
])('a location with accuracy %i becomes %j', async (accuracy, expectedFixes) => {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  const locations = [{ coords: { latitude: 1, longitude: 2, accuracy }, timestamp: 10.6 }];

  await defineTask.mock.lastCall[1]({ data: { locations } });

  expect(handleFixes).toHaveBeenCalledWith(expectedFixes);
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'the permission detail %j is approximate',
  async (detail) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...detail });
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.getAccess()).toMatchObject({
      permission: 'foreground',
      isApproximate: true,
    });
  },
);
