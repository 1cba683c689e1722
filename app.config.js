const { version } = require('./package.json');

const GROUND = '#0f172a';
// Whoever builds the phone app signs it under an identifier of their own.
const APP_ID = process.env.LAPWING_APP_ID || 'app.lapwing.monitor';
// Each upload to a store needs a higher number: version 1.12.3, build 4 is 1120304.
const BUILD_NUMBER = [...version.split('.', 3), process.env.LAPWING_APP_BUILD || '0'].reduce(
  (number, part) => number * 100 + Number.parseInt(part, 10),
  0,
);

module.exports = {
  name: 'Lapwing',
  slug: 'lapwing',
  scheme: 'lapwing',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // Lets a critical alert through a Focus, such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Lapwing connects to your own server when it is on this network.',
      // The server's address is the user's to choose, and on a farm's own network it often has no certificate.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Android gives an app a push token only with this file from the builder's own Firebase project.
    googleServicesFile: process.env.LAPWING_GOOGLE_SERVICES_FILE || undefined,
    allowBackup: false,
    // Expo's template and file module ask for these. Files come through the system's picker, which needs none.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: GROUND },
  },
  web: { output: 'single', favicon: './assets/images/icon.png', themeColor: GROUND },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/images/mark.png', imageWidth: 200, backgroundColor: GROUND }],
    // Without a scene, an app built with Xcode 27 is stopped at launch.
    ['expo-build-properties', { android: { usesCleartextTraffic: true }, ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lapwing shows where you are on its map and how far away each device is, and can place a site where you stand.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links CoreMotion, and App Store Connect then refuses an app that lacks this text.
        motionUsagePermission: 'Lapwing does not read your motion or fitness activity.',
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/images/notification.png', color: '#a16207', defaultChannel: 'alerts', mode: 'production' },
    ],
    './scripts/withoutCloudBackup',
    './scripts/withReleaseKey',
  ],
};
