const { BLOCKED_PERMISSIONS, PERMISSIONS } = require('./config/permissions');
const { serverConfig } = require('./config/server');
const { LANGUAGES, TEXTS } = require('./config/texts');
const { widgetPlugins } = require('./config/widgets');
const { version } = require('./package.json');

const APP_ID = 'app.weeklytimetable.planner';
const BRAND_COLOR = '#BA1A20';

const address = process.env.EXPO_PUBLIC_SERVER_URL;
// The web build has no address. A native project without one is refused in withNativeEdits.
const server = address === undefined ? {} : serverConfig(address);
const cameraPermission = TEXTS.en.ios.NSCameraUsageDescription;
const photosPermission = TEXTS.en.ios.NSPhotoLibraryUsageDescription;

module.exports = {
  name: 'Weekly Timetable',
  slug: 'weekly-timetable',
  version,
  scheme: 'weeklytimetable',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: TEXTS,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      // The share sheet's Save Image needs it.
      NSPhotoLibraryAddUsageDescription: TEXTS.en.ios.NSPhotoLibraryAddUsageDescription,
      ...server.infoPlist,
    },
    // Without it, Focus modes hide reminders.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: server.associatedDomains,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // For moving to a new phone. The rules in config/android-res keep everything out of the cloud.
    allowBackup: true,
    permissions: PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: server.intentFilters,
  },
  web: { output: 'single' },
  plugins: [
    // The first plugin edits each file last, so it can take back what the others add.
    './config/withNativeEdits',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFBFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#121212' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: server.usesCleartextTraffic },
        // An app built with Xcode 27 dies at launch without it.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ...widgetPlugins(APP_ID),
  ],
};
