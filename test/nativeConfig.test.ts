import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS runs location updates and the queue flush in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
});

test('iOS asks only for location and photos', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS notifications can pass Focus', () => {
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('neither platform allows plaintext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
});

test('Android does not back up app data', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});
