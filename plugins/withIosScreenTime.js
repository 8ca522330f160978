const fs = require('node:fs');
const path = require('node:path');

const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const EXTENSION_NAMES = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const LIBRARY_DIRECTORY = path.dirname(
  require.resolve('react-native-device-activity/package.json'),
);
const OWN_TARGETS_DIRECTORY = path.resolve(__dirname, '../modules/fairtime-ios/targets');

// Reason 1C8F.1 is data shared within an app group.
const USER_DEFAULTS_API = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
  NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
};
// Reason 35F9.1 is the time elapsed between events in the app.
const BOOT_TIME_API = {
  NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
  NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
};

/** Adds the Screen Time extensions, their app group and the privacy manifests. */
module.exports = function withIosScreenTime(config) {
  // The library's plugin reads targets/ while the config is evaluated, before any mod runs.
  EXTENSION_NAMES.forEach((name) => writeExtensionTarget(config._internal.projectRoot, name));
  return withPlugins(config, [
    withDeviceActivity,
    withAppPrivacyManifest,
    withTimeSensitiveEntitlement,
  ]);
};

/** Writes targets/`name`: the library's template, with Fairtime's files added or in their place. */
function writeExtensionTarget(projectRoot, name) {
  const templateDirectory = path.join(LIBRARY_DIRECTORY, 'targets', name);
  const sourcePaths = [
    path.join(LIBRARY_DIRECTORY, 'ios/Shared.swift'),
    ...listFilePaths(templateDirectory),
    path.join(OWN_TARGETS_DIRECTORY, 'PrivacyInfo.xcprivacy'),
    ...listFilePaths(path.join(OWN_TARGETS_DIRECTORY, name)),
  ];
  // An Xcode build evaluates the config too, so a replaced file is never written, even briefly.
  const sourcePathByName = new Map(sourcePaths.map((item) => [path.basename(item), item]));
  for (const [fileName, sourcePath] of sourcePathByName) {
    fs.cpSync(sourcePath, path.join(projectRoot, 'targets', name, fileName));
  }
}

function listFilePaths(directory) {
  return fs.readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

function withDeviceActivity(config) {
  const appGroup = `group.${config.ios.bundleIdentifier}`;
  const plugin = ['react-native-device-activity', { appGroup, copyToTargetFolder: false }];
  // The extensions' configs read `appGroup` from this entry of `config.plugins`.
  return withPlugins({ ...config, plugins: [...config.plugins, plugin] }, [plugin]);
}

function withAppPrivacyManifest(config) {
  const manifest = config.ios.privacyManifests;
  const declaredApis = manifest?.NSPrivacyAccessedAPITypes ?? [];
  const privacyManifests = {
    ...manifest,
    NSPrivacyAccessedAPITypes: [...declaredApis, USER_DEFAULTS_API, BOOT_TIME_API],
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
}

function withTimeSensitiveEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });
}
