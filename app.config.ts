import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'au.backby.app';
const BRAND_COLOR = '#2563EB';

const config: ExpoConfig = {
  name: 'BackBy',
  slug: 'backby',
  scheme: 'backby',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/logo-mark.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'BackBy uses your location to find nearby walks, record tracks and show your contacts where to look if you are overdue.',
        locationAlwaysAndWhenInUsePermission:
          'While a trip or recording is running, BackBy saves your location with the screen off. Your contacts see it only if you are overdue.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './src/assets/logo-mark.png',
        color: BRAND_COLOR,
        defaultChannel: 'trips',
        sounds: ['./src/assets/alert.wav'],
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'BackBy uses the photo that you choose to add to a walk.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
