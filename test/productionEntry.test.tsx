import './mockRoutes';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: async () => {} }));
jest.mock('expo-location', () => ({
  PermissionStatus: {},
  getForegroundPermissionsAsync: async () => ({}),
  getBackgroundPermissionsAsync: async () => ({}),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('expo-notifications', () => {
  const addListener = () => ({ remove() {} });
  return {
    setNotificationHandler() {},
    getLastNotificationResponse: () => null,
    addPushTokenListener: addListener,
    addNotificationReceivedListener: addListener,
    addNotificationResponseReceivedListener: addListener,
  };
});
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example';
  global.XMLHttpRequest = class {};
  jest.requireActual('../index');
});

test('loading the entry defines both headless tasks before anything renders', () => {
  expect(defineTask.mock.calls.map(([name]) => name)).toEqual(['backby-location', 'backby-flush']);
});

test('the entry renders Sign in with the native adapters', async () => {
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByText('Sign in to BackBy', {}, { timeout: 60_000 })).toBeOnTheScreen();
});
