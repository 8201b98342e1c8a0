const { version } = require('./package.json');

const APP_ID = 'com.doughkeep.app';
const APP_GROUP = `group.${APP_ID}`;
const BRAND_YELLOW = '#FFDE1A';
const BRAND_GREEN = '#14532D';

const PERMISSION_TEXTS = {
  camera: 'Doughkeep uses the camera to photograph your fridge and suggest something to cook.',
  photos: 'Doughkeep opens the order screenshots and goal photos that you choose.',
  healthRead: 'Doughkeep checks when your workouts end, so gym mode can lock your delivery apps afterward.',
  healthWrite: 'Doughkeep only reads your workouts. It never adds to or changes your health data.',
};

function assertBackendUrl({ NODE_ENV, CONFIGURATION, EXPO_PUBLIC_BACKEND_URL }) {
  // Xcode's Debug configuration also runs with NODE_ENV=production while it bundles the widget runtime.
  const isReleaseBuild = NODE_ENV === 'production' && CONFIGURATION !== 'Debug';
  if (isReleaseBuild && !EXPO_PUBLIC_BACKEND_URL?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an https:// URL in a release build, received ${EXPO_PUBLIC_BACKEND_URL || 'no value'}`,
    );
  }
}

const iosWidgets = [
  {
    name: 'StreakWidget',
    displayName: 'Your streak',
    description: 'Clean days and money kept, at a glance.',
    supportedFamilies: ['systemSmall', 'systemMedium'],
  },
];

const androidWidgets = [
  {
    name: 'CleanDaysWidget',
    label: 'Clean days',
    description: 'Your days without delivery, at a glance.',
    previewImage: './assets/clean-days-widget.png',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
  },
  {
    name: 'MoneyKeptWidget',
    label: 'Money kept',
    description: 'The money that stayed with you, at a glance.',
    previewImage: './assets/money-kept-widget.png',
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
  },
];

// The Android widgets and the lock message of modules/app-blocker load these from the app's assets.
const androidAssetFonts = [
  require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf'),
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
];

const appConfig = {
  name: 'Doughkeep',
  slug: 'doughkeep',
  scheme: 'doughkeep',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // The Screen Time extensions target iOS 18.
    deploymentTarget: '18.0',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Orders leave the device only through the backup that the user starts.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_YELLOW },
    permissions: [
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // The project template and some libraries declare these, but the system pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['./plugins/withAsyncStorageSize', { megabytes: 50 }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_YELLOW },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { photosPermission: PERMISSION_TEXTS.photos, microphonePermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: true,
        NSHealthShareUsageDescription: PERMISSION_TEXTS.healthRead,
        // Never shown. App Store Connect requires it because the library links HealthKit's write functions.
        NSHealthUpdateUsageDescription: PERMISSION_TEXTS.healthWrite,
      },
    ],
    'react-native-health-connect',
    ['react-native-android-widget', { widgets: androidWidgets, fonts: androidAssetFonts }],
    [
      'expo-widgets',
      { widgets: iosWidgets, bundleIdentifier: `${APP_ID}.Widgets`, groupIdentifier: APP_GROUP },
    ],
    // Listed before expo-widgets, this plugin resets every target's MARKETING_VERSION to 1.0.
    ['react-native-device-activity', { appGroup: APP_GROUP }],
  ],
};

// Expo CLI loads this file before it sets NODE_ENV, and calls the function again afterward.
module.exports = function getAppConfig() {
  assertBackendUrl(process.env);
  return appConfig;
};
