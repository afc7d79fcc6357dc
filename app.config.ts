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

/** The project template and the libraries ask for these. Nothing here uses them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications brings Firebase Messaging, the Play install referrer and ShortcutBadger from Maven.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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
    // For the siren. expo-audio's own switch would also add a media service to Android, which we never start.
    infoPlist: { UIBackgroundModes: ['audio'] },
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
    permissions: ['REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WAKE_LOCK'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { name: 'Crew Watch', favicon: './assets/icon/icon.png', output: 'single' },
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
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
