const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { IOSConfig } = require('expo/config-plugins');
const plist = require('plist');

const appConfig = require('../../app.config');
const { APPLE_TEAM_ID, findLinkedModule, prebuildProject } = require('./support/expoProject');

const BUNDLE_ID = 'app.fairtime.mobile';
const APP_GROUP = `group.${BUNDLE_ID}`;
const EXTENSION_NAMES = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const TARGETS = [
  { name: 'Fairtime', bundleId: BUNDLE_ID, directory: 'ios/Fairtime' },
  ...EXTENSION_NAMES.map((name) => ({
    name,
    bundleId: `${BUNDLE_ID}.${name}`,
    directory: `targets/${name}`,
  })),
];

const projectRoot = prebuildProject('ios');
const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectRoot);

const readText = (...segments) => fs.readFileSync(path.join(projectRoot, ...segments), 'utf8');
const readPlist = (...segments) => plist.parse(readText(...segments));

/** Returns the Release settings of a target, including those it inherits from the project. */
function getBuildSettings(targetName) {
  const owners = [
    xcodeProject.getFirstProject().firstProject,
    IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName)[1],
  ];
  const settings = owners.map((owner) => {
    const [, configuration] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
      xcodeProject,
      { configurationListId: owner.buildConfigurationList, buildConfiguration: 'Release' },
    );
    return configuration.buildSettings;
  });
  return Object.assign({}, ...settings);
}

function readEntitlements(targetName) {
  return readPlist('ios', getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS);
}

function listApiReasons(directory, category) {
  return readPlist(directory, 'PrivacyInfo.xcprivacy')
    .NSPrivacyAccessedAPITypes.filter((api) => api.NSPrivacyAccessedAPIType.endsWith(category))
    .flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);
}

for (const { name, bundleId, directory } of TARGETS) {
  describe(`the ${name} target`, () => {
    const buildSettings = getBuildSettings(name);

    test(`has the identifier ${bundleId}`, () => {
      assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, bundleId);
    });

    test('is signed by the team in APPLE_TEAM_ID', () => {
      assert.equal(buildSettings.DEVELOPMENT_TEAM, APPLE_TEAM_ID);
    });

    test('requires iOS 18', () => {
      assert.equal(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET), 18);
    });

    test('has the Family Controls entitlement', () => {
      assert.equal(readEntitlements(name)['com.apple.developer.family-controls'], true);
    });

    test('belongs to the app group', () => {
      const appGroups = readEntitlements(name)['com.apple.security.application-groups'];
      assert.deepEqual(appGroups, [APP_GROUP]);
    });

    test('names the app group for react-native-device-activity', () => {
      const key = 'REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP';
      assert.equal(readPlist(directory, 'Info.plist')[key], `$(${key})`);
      assert.equal(buildSettings[key], APP_GROUP);
    });

    test('has no push entitlement', () => {
      assert.equal(readEntitlements(name)['aps-environment'], undefined);
    });

    test('declares its use of shared UserDefaults', () => {
      assert.deepEqual(listApiReasons(directory, 'UserDefaults'), ['1C8F.1']);
    });
  });
}

for (const name of EXTENSION_NAMES) {
  test(`${name} has the app's version and build number`, () => {
    const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = getBuildSettings(name);
    assert.deepEqual([MARKETING_VERSION, CURRENT_PROJECT_VERSION].map(String), [
      appConfig.version,
      appConfig.ios.buildNumber,
    ]);
  });

  test(`${name} contains its principal class`, () => {
    const { NSExtension } = readPlist('targets', name, 'Info.plist');
    const className = NSExtension.NSExtensionPrincipalClass.split('.')[1];
    assert.match(
      readText('targets', name, `${className}.swift`),
      new RegExp(`class ${className}:`),
    );
  });
}

for (const [name, className] of [
  ['ActivityMonitorExtension', 'FairtimeMonitorExtension'],
  ['ShieldAction', 'FairtimeShieldActionExtension'],
  ['ShieldConfiguration', 'FairtimeShieldExtension'],
]) {
  test(`${name} starts ${className} instead of the library's class`, () => {
    const { NSExtension } = readPlist('ios', getBuildSettings(name).INFOPLIST_FILE);
    assert.equal(NSExtension.NSExtensionPrincipalClass, `$(PRODUCT_MODULE_NAME).${className}`);
  });
}

for (const name of ['Fairtime', 'ShieldAction']) {
  test(`${name} may post time-sensitive notifications`, () => {
    const key = 'com.apple.developer.usernotifications.time-sensitive';
    assert.equal(readEntitlements(name)[key], true);
  });
}

describe('the app', () => {
  const infoPlist = readPlist('ios/Fairtime/Info.plist');

  test('embeds the three extensions', () => {
    const { files } = xcodeProject.buildPhaseObject(
      'PBXCopyFilesBuildPhase',
      'Embed Foundation Extensions',
    );
    const fileNames = files.map(({ comment }) => comment.split('.appex')[0]);
    assert.deepEqual(fileNames.sort(), EXTENSION_NAMES);
  });

  test('has the HealthKit entitlement', () => {
    assert.equal(readEntitlements('Fairtime')['com.apple.developer.healthkit'], true);
  });

  test('explains reading and writing health data', () => {
    assert.match(infoPlist.NSHealthShareUsageDescription, /Credits/);
    assert.match(infoPlist.NSHealthUpdateUsageDescription, /breathwork/);
  });

  test('declares no tracking and no collected data', () => {
    const manifest = readPlist('ios/Fairtime/PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  test('declares its use of the uptime', () => {
    assert.deepEqual(listApiReasons('ios/Fairtime', 'SystemBootTime'), ['35F9.1']);
  });

  test('may run the task of expo-background-task', () => {
    assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('opens fairtime:// links', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    assert.ok(schemes.includes('fairtime'));
  });

  test('uses the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  test('builds its pods for iOS 18', () => {
    const properties = JSON.parse(readText('ios/Podfile.properties.json'));
    assert.equal(properties['ios.deploymentTarget'], '18.0');
  });

  test('links modules/fairtime-ios', () => {
    const { pods, modules } = findLinkedModule(projectRoot, 'apple', 'fairtime-ios');
    assert.equal(pods[0].podName, 'FairtimeIos');
    assert.equal(modules[0].class, 'FairtimeIosModule');
  });
});
