import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.PIPKIN_APP_ID || 'app.pipkin';
const BRAND_COLOR = '#14663F';
const DARK_BRAND_COLOR = '#06301B';
const IMAGE_DIRECTORY = './src/assets/app';

const CALENDAR_PERMISSION_TEXT =
  'Pipkin opens a new calendar event when you ask it to. It never reads your calendar.';
const CAMERA_PERMISSION_TEXT =
  'Pipkin uses the camera to scan barcodes, labels and cookbook pages, and to take photos for recipes and your child’s profile and diary.';
const PHOTO_LIBRARY_PERMISSION_TEXT =
  'Pipkin uses the photos you choose to read labels and cookbook pages, and for recipes and your child’s profile, plan and diary.';

/** Returns 2010003 for 2.10.3. Both stores require a higher number for each upload. */
function getBuildNumber(): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(`package.json version=${version} must be three integers below 1000`);
  }
  return version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);
}

const config: ExpoConfig = {
  name: 'Pipkin',
  slug: 'pipkin',
  scheme: 'pipkin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(getBuildNumber()),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: getBuildNumber(),
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    // Auto Backup would upload records while sync is off, and past 25 MB it keeps a stale copy.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    // Without this permission Android 12 and later may delay a dose reminder by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    '@react-native-vector-icons/material-design-icons',
    ['expo-calendar', { calendarPermission: CALENDAR_PERMISSION_TEXT, remindersPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTO_LIBRARY_PERMISSION_TEXT,
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    'expo-navigation-bar',
    [
      'expo-notifications',
      {
        icon: `${IMAGE_DIRECTORY}/notification-icon.png`,
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash.png`,
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    './plugins/withCloudSync',
    './plugins/withMlKitKeepRule',
    './plugins/withMlKitModels',
    './plugins/withoutMlKitTelemetry',
    './plugins/withoutShareReplay',
    './plugins/withShareExtensionName',
    './plugins/withUploadKeySigning',
  ],
  experiments: { reactCompiler: true },
};

export default config;
