const { version } = require('./package.json');

const GROUND = '#0f172a';
// Whoever builds the phone app signs it under an identifier of their own.
const APP_ID = process.env.LAPWING_APP_ID || 'app.lapwing.monitor';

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
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Lapwing uses your location only to place a site where you stand.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/images/notification.png', color: '#a16207', defaultChannel: 'alerts' }],
    './scripts/withoutCloudBackup',
  ],
};
