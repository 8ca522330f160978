import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const LISTENER_PATH =
  'modules/fairtime-health-rationale/android/src/main/java/app/fairtime/healthrationale/HealthRationaleListener.kt';

// Introspection applies the plugin to Expo's template in memory and writes no file.
const INTROSPECTION_SCRIPT = `
  const { compileModsAsync } = require('expo/config-plugins');
  const projectRoot = process.cwd();
  const config = { name: 'Fairtime', slug: 'fairtime', _internal: { projectRoot } };
  const options = { projectRoot, introspect: true, ignoreExistingNativeFiles: true };
  compileModsAsync(require('./plugins/withHealth')(config), options).then((result) =>
    console.log(JSON.stringify(result._internal.modResults)),
  );
`;

function runNodeScript(...nodeArguments) {
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

function listNames(manifestElements) {
  return manifestElements.map((element) => element.$['android:name']);
}

describe('the config plugin', () => {
  let ios;
  let manifest;

  beforeAll(() => {
    const modResults = runNodeScript('--eval', INTROSPECTION_SCRIPT);
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  test('adds the HealthKit and background-delivery entitlements and no other', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
  });

  test.each([
    ['NSHealthShareUsageDescription', 'Credits'],
    ['NSHealthUpdateUsageDescription', 'breathwork'],
  ])('explains %s in terms of %s', (key, expectedWord) => {
    expect(ios.infoPlist[key]).toContain(expectedWord);
  });

  test('declares only the Health Connect permissions that the adapter requests', () => {
    const prefix = 'android.permission.health.';
    const healthPermissions = listNames(manifest['uses-permission'])
      .filter((name) => name.startsWith(prefix))
      .map((name) => name.slice(prefix.length));
    expect(healthPermissions.sort()).toEqual([
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_EXERCISE',
      'READ_HEALTH_DATA_IN_BACKGROUND',
      'READ_SLEEP',
      'READ_STEPS',
      'WRITE_MINDFULNESS',
    ]);
  });

  test.each([
    ['activity', 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'],
    ['activity-alias', 'android.intent.action.VIEW_PERMISSION_USAGE'],
  ])('declares on an %s the action %s that the listener names', (elementName, action) => {
    const actions = manifest.application[0][elementName]
      .flatMap((element) => element['intent-filter'] ?? [])
      .flatMap((intentFilter) => listNames(intentFilter.action));
    expect(actions).toContain(action);
    expect(fs.readFileSync(LISTENER_PATH, 'utf8')).toContain(`"${action}"`);
  });
});

test('autolinking registers the permission delegate and the rationale listener', () => {
  const autolinkingPath = require.resolve('expo/bin/autolinking');
  const { modules } = runNodeScript(autolinkingPath, 'resolve', '--platform', 'android', '--json');
  const packageClasses = modules
    .flatMap((nativeModule) => nativeModule.projects ?? [])
    .flatMap((project) => project.packages);
  expect(packageClasses).toEqual(
    expect.arrayContaining([
      'expo.modules.healthconnect.HealthConnectPackage',
      'app.fairtime.healthrationale.HealthRationalePackage',
    ]),
  );
});
