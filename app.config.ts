import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#0b1622';

const variants: Record<string, { name: string; id: string } | undefined> = {
  development: { name: 'Crew Watch Dev', id: 'app.crewwatch.dev' },
  preview: { name: 'Crew Watch', id: 'app.crewwatch.preview' },
};
const { name, id } = variants[process.env.EXPO_PUBLIC_VARIANT ?? ''] ?? { name: 'Crew Watch', id: 'app.crewwatch' };

const whyLocation =
  'Crew Watch logs the position at each watch change and watches the anchor, also while the phone is locked.';

const config: ExpoConfig = {
  name,
  slug: 'crew-watch',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon/icon.png',
  locales: { de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: id,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: id,
    // Android's cloud backup would carry off positions and the install id.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/icon/foreground.png',
      monochromeImage: './assets/icon/monochrome.png',
    },
    permissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'POST_NOTIFICATIONS',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    // The project template and some libraries ask for these. Nothing here uses them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { name: 'Crew Watch', favicon: './assets/icon/icon.png', output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: whyLocation,
        locationAlwaysAndWhenInUsePermission: whyLocation,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/icon/notification.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icon/notification.png',
        color: '#0073ad',
        sounds: ['./assets/sounds/watch_bell.wav', './assets/sounds/anchor_siren.wav'],
        enableRemoteNotifications: false,
      },
    ],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    // Dark in every theme, so that opening the app at night never flashes white.
    ['expo-splash-screen', { backgroundColor: NAVY, image: './assets/icon/foreground.png', imageWidth: 240 }],
    './plugins/withoutBackgroundFetch',
    './plugins/withRoomyStorage',
    './plugins/withWatchWidget',
  ],
};

export default config;
