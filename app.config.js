const { version } = require('./package.json');

const APPLICATION_ID = 'app.fairtime.mobile';
// Both stores require a higher number for every upload.
const BUILD_NUMBER = 2;
const NAVY = '#14243b';

// Android's native shield screen draws with these.
const SHIELD_FONTS = ['500Medium', '700Bold', '800ExtraBold'].map(
  (weight) => `@expo-google-fonts/manrope/${weight}/Manrope_${weight}.ttf`,
);

module.exports = {
  name: 'Fairtime',
  slug: 'fairtime',
  version,
  scheme: 'fairtime',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
        ios: { deploymentTarget: '18.0', enableSceneSupport: true },
        android: { minSdkVersion: 26 },
      },
    ],
    ['expo-font', { android: { fonts: SHIELD_FONTS } }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#10b981' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    'expo-background-task',
    './plugins/withIosScreenTime',
    './plugins/withAndroidPrivacy',
    './plugins/withHealth',
  ],
};
