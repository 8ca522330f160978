const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const withBackgroundLaunch = require('./withBackgroundLaunch');

const HEALTH_KIT_OPTIONS = {
  background: true,
  NSHealthShareUsageDescription:
    'Fairtime turns your steps, active calories, workouts, sleep and stand hours into Credits. Your health data never leaves this phone.',
  NSHealthUpdateUsageDescription:
    'Fairtime saves each breathwork session you finish as mindful minutes.',
};

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
  'android.permission.health.WRITE_MINDFULNESS',
];

/**
 * Configures HealthKit and Health Connect. The Health Connect plugin routes the permission-rationale
 * intents to the main activity, where `modules/fairtime-health-rationale` handles them.
 */
module.exports = function withHealth(config) {
  return withPlugins(config, [
    ['@kingstinct/react-native-healthkit', HEALTH_KIT_OPTIONS],
    withBackgroundLaunch,
    'react-native-health-connect',
    [AndroidConfig.Permissions.withPermissions, HEALTH_CONNECT_PERMISSIONS],
  ]);
};
