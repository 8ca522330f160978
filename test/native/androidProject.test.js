const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const { XML } = require('expo/config-plugins');

const { findLinkedModule, prebuildProject } = require('./support/expoProject');

const APP_SOURCES = 'android/app/src';
const MODULE_SOURCES = 'modules/fairtime-android/android/src';
const INTERNET = 'android.permission.INTERNET';

const projectRoot = prebuildProject('android');

const readText = (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
const getName = (element) => element.$['android:name'];
const isRemoval = (element) => element.$['tools:node'] === 'remove';

async function readManifest(sourceDirectory) {
  const { manifest } = await readXml(`${sourceDirectory}/AndroidManifest.xml`);
  const permissions = manifest['uses-permission'];
  return {
    application: manifest.application?.[0],
    requestedPermissions: permissions.filter((element) => !isRemoval(element)).map(getName),
    removedPermissions: permissions.filter(isRemoval).map(getName),
  };
}

const readAppManifest = () => readManifest(`${APP_SOURCES}/main`);
const readModuleManifest = () => readManifest(`${MODULE_SOURCES}/main`);

describe('the app', () => {
  test('provides the ReactHost that a headless task starts in a cold process', () => {
    const source = readText(`${APP_SOURCES}/main/java/app/fairtime/mobile/MainApplication.kt`);
    assert.match(source, /override val reactHost: ReactHost/);
  });

  test('requires Android 8', () => {
    assert.match(readText('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });

  test('opens fairtime:// links', async () => {
    const { application } = await readAppManifest();
    const schemes = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:scheme']);
    assert.deepEqual(schemes, ['fairtime']);
  });

  test('requests the six Health Connect permissions', async () => {
    const { requestedPermissions } = await readAppManifest();
    assert.deepEqual(
      requestedPermissions.filter((name) => name.includes('.health.')).sort(),
      [
        'READ_ACTIVE_CALORIES_BURNED',
        'READ_EXERCISE',
        'READ_HEALTH_DATA_IN_BACKGROUND',
        'READ_SLEEP',
        'READ_STEPS',
        'WRITE_MINDFULNESS',
      ].map((name) => `android.permission.health.${name}`),
    );
  });

  test('embeds exactly the fonts that the shield loads', () => {
    const source = readText(`${MODULE_SOURCES}/main/java/app/fairtime/blocking/ShieldView.kt`);
    const expectedFiles = source.match(/Manrope_\w+/g).map((fontName) => `${fontName}.ttf`);
    const files = fs.readdirSync(path.join(projectRoot, APP_SOURCES, 'main/assets/fonts'));
    assert.deepEqual(new Set(files), new Set(expectedFiles));
  });
});

describe('privacy', () => {
  test('backup is off', async () => {
    const { application } = await readAppManifest();
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`the manifest's ${section} rules exclude the app's storage`, async () => {
      const { application } = await readAppManifest();
      const resourcePath = application.$['android:dataExtractionRules'].replace('@', '');
      const rules = await readXml(`${APP_SOURCES}/main/res/${resourcePath}.xml`);
      const excludedDomains = rules['data-extraction-rules'][section][0].exclude
        .filter((rule) => rule.$.path === '.')
        .map((rule) => rule.$.domain);
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        assert.ok(excludedDomains.includes(domain), `Domain ${domain} is not excluded`);
      }
    });
  }

  test('a release build has no INTERNET permission', async () => {
    const { removedPermissions } = await readManifest(`${APP_SOURCES}/release`);
    assert.deepEqual(removedPermissions, [INTERNET]);
  });

  test('a debug build keeps the INTERNET permission for Metro', async () => {
    const { requestedPermissions } = await readAppManifest();
    assert.ok(requestedPermissions.includes(INTERNET));
  });

  test('the storage and push permissions are removed', async () => {
    const { removedPermissions } = await readAppManifest();
    assert.deepEqual(removedPermissions.sort(), [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('Firebase does not start at launch', async () => {
    const { application } = await readAppManifest();
    assert.deepEqual(application.provider.filter(isRemoval).map(getName), [
      'com.google.firebase.provider.FirebaseInitProvider',
    ]);
  });
});

describe('modules/fairtime-android', () => {
  test('is linked with its module and its activity listener', () => {
    const [project] = findLinkedModule(projectRoot, 'android', 'fairtime-android').projects;
    assert.equal(project.modules[0].classifier, 'app.fairtime.blocking.FairtimeAndroidModule');
    assert.deepEqual(project.packages, ['app.fairtime.blocking.LatestIntentPackage']);
  });

  test('requests the permissions that blocking needs', async () => {
    const { requestedPermissions } = await readModuleManifest();
    assert.deepEqual(
      requestedPermissions.sort(),
      [
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'PACKAGE_USAGE_STATS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'SYSTEM_ALERT_WINDOW',
        'WAKE_LOCK',
      ].map((name) => `android.permission.${name}`),
    );
  });

  test('requests exact alarms only where Android grants them by default', async () => {
    const { manifest } = await readXml(`${MODULE_SOURCES}/main/AndroidManifest.xml`);
    const permission = manifest['uses-permission'].find((element) =>
      getName(element).endsWith('.SCHEDULE_EXACT_ALARM'),
    );
    assert.equal(permission.$['android:maxSdkVersion'], '33');
  });

  test('declares a special-use foreground service with its subtype', async () => {
    const [service] = (await readModuleManifest()).application.service;
    assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
    assert.equal(getName(service.property[0]), 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  });

  test('restarts after a boot and an update', async () => {
    const [receiver] = (await readModuleManifest()).application.receiver;
    assert.deepEqual(receiver['intent-filter'][0].action.map(getName), [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]);
  });

  test('lets the job scheduler bind the restart job', async () => {
    const { service: services } = (await readModuleManifest()).application;
    const job = services.find((service) => getName(service).endsWith('.RestartJobService'));
    assert.equal(job.$['android:permission'], 'android.permission.BIND_JOB_SERVICE');
  });

  test('declares the components of the background refresh', async () => {
    const { service, receiver } = (await readModuleManifest()).application;
    const names = [...service, ...receiver].map(getName).filter((name) => name.includes('Refresh'));
    assert.deepEqual(names, [
      'app.fairtime.blocking.RefreshService',
      'app.fairtime.blocking.RefreshAlarmReceiver',
    ]);
  });

  for (const tag of ['service', 'receiver', 'activity']) {
    test(`has a Kotlin class for each ${tag}`, async () => {
      for (const element of (await readModuleManifest()).application[tag]) {
        const classPath = getName(element).replaceAll('.', '/');
        const source = readText(`${MODULE_SOURCES}/main/java/${classPath}.kt`);
        assert.ok(source.includes(`class ${path.basename(classPath)} `));
      }
    });
  }
});

test('modules/fairtime-health-rationale is linked with its activity listener', () => {
  const [project] = findLinkedModule(projectRoot, 'android', 'fairtime-health-rationale').projects;
  assert.deepEqual(project.packages, ['app.fairtime.healthrationale.HealthRationalePackage']);
});
