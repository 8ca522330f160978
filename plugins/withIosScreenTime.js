const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const EXTENSION_NAMES = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];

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

const EXTENSION_PRIVACY_MANIFEST = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0">
  <dict>
    <key>NSPrivacyAccessedAPITypes</key>
    <array>
      <dict>
        <key>NSPrivacyAccessedAPIType</key>
        <string>${USER_DEFAULTS_API.NSPrivacyAccessedAPIType}</string>
        <key>NSPrivacyAccessedAPITypeReasons</key>
        <array>
          <string>${USER_DEFAULTS_API.NSPrivacyAccessedAPITypeReasons[0]}</string>
        </array>
      </dict>
    </array>
  </dict>
</plist>
`;

/** Adds the Screen Time extensions, their app group and the privacy manifests. */
module.exports = function withIosScreenTime(config) {
  return withPlugins(config, [
    withDeviceActivity,
    withAppPrivacyManifest,
    withExtensionPrivacyManifests,
  ]);
};

function withDeviceActivity(config) {
  const appGroup = `group.${config.ios.bundleIdentifier}`;
  const plugin = ['react-native-device-activity', { appGroup }];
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

// Each extension is a bundle of its own that reads UserDefaults, so each needs a manifest.
function withExtensionPrivacyManifests(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      for (const extensionName of EXTENSION_NAMES) {
        const directory = path.join(modConfig.modRequest.projectRoot, 'targets', extensionName);
        await fs.writeFile(
          path.join(directory, 'PrivacyInfo.xcprivacy'),
          EXTENSION_PRIVACY_MANIFEST,
        );
      }
      return modConfig;
    },
  ]);
}
