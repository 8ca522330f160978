const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');

const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

// expo-notifications depends on Firebase Cloud Messaging. Local notifications use none of these.
const PUSH_COMPONENTS_BY_TAG = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function createRemovalElement(name) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

// Firebase is not on the app's compile classpath, so release lint cannot resolve these classes.
function createComponentRemovalElement(name) {
  return { $: { ...createRemovalElement(name).$, 'tools:ignore': 'Instantiatable,MissingClass' } };
}

function withAppSourceXml(config, relativePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await XML.writeXMLAsync({ path: filePath, xml });
      return modConfig;
    },
  ]);
}

function withApplicationElement(config, editApplication) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    editApplication(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults));
    return modConfig;
  });
}

// From Android 12, `allowBackup="false"` does not stop device-to-device transfer.
function withoutDataExtraction(config) {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAppSourceXml(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
  });
  return withApplicationElement(configWithRules, (application) => {
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  });
}

// Debug builds keep the permission, because they load JavaScript from Metro.
function withoutReleaseInternet(config) {
  return withAppSourceXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [createRemovalElement('android.permission.INTERNET')],
    },
  });
}

function withoutPushComponents(config) {
  return withApplicationElement(config, (application) => {
    for (const [tag, names] of Object.entries(PUSH_COMPONENTS_BY_TAG)) {
      const otherElements = (application[tag] ?? []).filter(
        (element) => !names.includes(element.$['android:name']),
      );
      application[tag] = [...otherElements, ...names.map(createComponentRemovalElement)];
    }
  });
}

/** Removes every route by which Android or a library could move the app's data off the phone. */
module.exports = function withAndroidPrivacy(config) {
  return withPlugins(config, [
    withoutDataExtraction,
    withoutReleaseInternet,
    withoutPushComponents,
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
  ]);
};
