import type { ExpoConfig } from 'expo/config';

import { appId } from './app-ids.json';
import { version } from './package.json';

const PAPER = '#F6F0E4';
const INK = '#261D14';
const CELLAR = '#16120E';

// Apple asks why these are read. React Native, Expo's modules and SQLite do, for the app's own use.
const REQUIRED_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

// What "Open with" offers the app for. Mail and messengers on Android often give only a vague type.
const OPENS_ON_IOS = [
  'public.json',
  'public.xml',
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
  'org.openxmlformats.spreadsheetml.sheet',
];
const OPENS_ON_ANDROID = [
  'application/json',
  'application/xml',
  'text/xml',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Batch Log',
  slug: 'batch-log',
  scheme: 'batchlog',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Brewing log',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: OPENS_ON_IOS,
        },
      ],
      // The app is handed a copy. In place, with file sharing, Files would show the database.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    // Files come and go through the system's picker and share sheet, which need no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENS_ON_ANDROID.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: INK,
    },
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Without the scene life cycle, iOS 27 stops the app at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/alarms.js',
    'expo-iap',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { image: './assets/splash-dark.png', backgroundColor: CELLAR },
      },
    ],
  ],
};

export default config;
