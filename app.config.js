const { version } = require('./package.json');

const APPLICATION_ID = 'app.fairtime.mobile';

module.exports = {
  name: 'Fairtime',
  slug: 'fairtime',
  version,
  scheme: 'fairtime',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, appleTeamId: process.env.APPLE_TEAM_ID },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [
    [
      'expo-build-properties',
      { ios: { deploymentTarget: '18.0' }, android: { minSdkVersion: 26 } },
    ],
    './plugins/withIosScreenTime',
    './plugins/withAndroidBlocking',
    './plugins/withHealth',
  ],
};
