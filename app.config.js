const IDENTIFIER = 'jp.tsukimekuri.calendar';
const PLUM = '#8F4E72';
const PAGE = { light: '#F5F5F5', dark: '#121316' };

const WORK_SANS = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, style]) => ({
    weight: Number(weight),
    path: `./assets/fonts/WorkSans_${weight}${style}.ttf`,
  }),
);

// The app never asks to read photos, but the App Store wants a text from all that link Photos.
const localised = ({ name, camera, photos }) => ({
  android: { app_name: name },
  ios: {
    CFBundleDisplayName: name,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryAddUsageDescription: photos,
    NSPhotoLibraryUsageDescription: photos,
  },
});

const ENGLISH = {
  name: 'Tsukimekuri',
  camera: 'The camera is used to take the photos that you keep on a day of your calendar.',
  photos: 'Photos that you take in Tsukimekuri are also saved to your photo library.',
};
const JAPANESE = {
  name: '月めくり',
  camera: 'カレンダーに残す写真を撮影するためにカメラを使用します。',
  photos: '月めくりで撮影した写真を「写真」にも保存するために使用します。',
};

// Neither library's gallery text can be translated, so it is in both languages.
const WIDGET = { name: 'Days', description: '今日と明日の予定 / Today and the days ahead' };

const IOS_WIDGET = {
  bundleIdentifier: `${IDENTIFIER}.widget`,
  groupIdentifier: `group.${IDENTIFIER}`,
  widgets: [
    {
      ...WIDGET,
      displayName: `${JAPANESE.name} ${ENGLISH.name}`,
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
        contentMarginsDisabled: true,
      },
    },
  ],
};

const ANDROID_WIDGET = {
  widgets: [
    {
      ...WIDGET,
      label: '@string/app_name',
      previewImage: './assets/widget-preview.png',
      minWidth: '150dp',
      minHeight: '100dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

export default {
  name: ENGLISH.name,
  slug: 'tsukimekuri',
  scheme: 'tsukimekuri',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  primaryColor: PLUM,
  locales: { en: localised(ENGLISH), ja: localised(JAPANESE) },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PLUM,
    },
    // Libraries and the project template add these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Plugins change a file in reverse order, so this one is first to have the last word.
    './plugins/withLocalReminders.cjs',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-widgets', IOS_WIDGET],
    ['react-native-android-widget', ANDROID_WIDGET],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PLUM }],
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH.camera,
        photosPermission: ENGLISH.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: ENGLISH.photos,
        savePhotosPermission: ENGLISH.photos,
        granularPermissions: [],
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-font',
      {
        ios: { fonts: WORK_SANS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Work Sans', fontDefinitions: WORK_SANS }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/badge.png',
        imageWidth: 128,
        backgroundColor: PAGE.light,
        dark: { image: './assets/badge.png', backgroundColor: PAGE.dark },
      },
    ],
  ],
};
