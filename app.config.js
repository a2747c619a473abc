const { ios: permissionTexts } = require('./locales/native/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.gurtok';
const PRIMARY_COLOR = '#D93600';

// The plugin uploads source maps and fails a native build that has no Sentry credentials.
const organization = process.env.SENTRY_ORG;
const project = process.env.SENTRY_PROJECT;
const sentryPlugins =
  organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Gurtok',
  slug: 'gurtok',
  scheme: 'gurtok',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { en: './locales/native/en.json', uk: './locales/native/uk.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // The query cache holds children's data, which must stay out of cloud backups.
    allowBackup: false,
    // Expo's template declares it, and the app draws no overlay.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['uk', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PRIMARY_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ...sentryPlugins,
  ],
  experiments: { reactCompiler: true },
};
