const { dirname, join } = require('node:path');

// See docs/phones.md. The default ids are for trying the app: a store needs ones that you own.
const iosId = process.env.IOS_BUNDLE_ID || 'com.example.pilfer';
const androidId = process.env.ANDROID_PACKAGE || 'com.example.pilfer';

/** Notifee's Android core is in no public Maven repository, only in its own package. The path must be absolute. */
const notifeeMaven = join(dirname(require.resolve('@notifee/react-native/package.json')), 'android', 'libs');

module.exports = {
  name: 'Pilfer',
  slug: 'pilfer',
  scheme: 'pilfer',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: iosId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '16.4',
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [`group.${iosId}`],
    },
  },
  android: {
    package: androidId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: '#a78bfa',
    },
    // Notifee asks for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pilfer uses the camera to scan pages of your notes and write questions from them.',
        photosPermission: 'Pilfer reads the photos of notes that you pick, to write questions from them.',
        microphonePermission: false,
      },
    ],
    // Android 10 is the first whose usage log reports each screen as it resumes and pauses.
    ['expo-build-properties', { android: { minSdkVersion: 29, extraMavenRepos: [notifeeMaven] } }],
    ['./plugins/withStorageSize', { megabytes: 200 }],
    './plugins/withSharedSwift',
    '@bacons/apple-targets',
  ],
};
