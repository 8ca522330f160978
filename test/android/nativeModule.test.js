import { readdirSync, readFileSync } from 'node:fs';

import { EVENT_TYPES } from '../../src/adapters/android/foregroundIntervals';
import androidStrings from '../../src/locales/en/android.json';
import lockStrings from '../../src/locales/en/lock.json';
import { KOTLIN_DIRECTORY, listDeclaredFunctions, readKotlinSource } from './kotlinDeclarations';
import { createSimulatedPhone } from './simulatedPhone';

const ADAPTER_DIRECTORY = 'src/adapters/android';

const VERSION_1_JSON_KEYS = [
  ...['endAtMs', 'durationMs', 'startUptimeMs', 'bootCount', 'selection'],
  ...['packageNames', 'categories', 'wallMs', 'uptimeMs', 'awakeMs'],
];

const adapterSource = readdirSync(ADAPTER_DIRECTORY)
  .map((fileName) => readFileSync(`${ADAPTER_DIRECTORY}/${fileName}`, 'utf8'))
  .join('\n');

const kotlinSource = readdirSync(KOTLIN_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.kt'))
  .map(readKotlinSource)
  .join('\n');

const coverFailures = collectCaptures(readKotlinSource('decision/CoverAttempt.kt'), /\("(\w+)"\)/g);

function collectCaptures(source, pattern) {
  return new Set([...source.matchAll(pattern)].map((match) => match[1]));
}

test('the adapter calls exactly the functions that the Kotlin module declares', () => {
  const declaredNames = new Set(listDeclaredFunctions().map(({ name }) => name));
  expect(collectCaptures(adapterSource, /nativeModule\s*\.(\w+)/g)).toEqual(declaredNames);
});

test('the adapter requires the module by its declared name', () => {
  const [, declaredName] = kotlinSource.match(/\bName\("(\w+)"\)/);
  expect(adapterSource).toContain(`requireNativeModule('${declaredName}')`);
});

test('the adapter supplies every text that Kotlin reads', async () => {
  const { screenTime, system } = createSimulatedPhone(0);
  await screenTime.updateShieldText({ message: '' });
  await screenTime.setUnlockNotices(null);
  const suppliedKeys = new Set(Object.keys(system.texts));
  expect(collectCaptures(kotlinSource, /getText\("(\w+)"\)/g)).toEqual(suppliedKeys);
});

test('Kotlin fills in every placeholder of the labels', () => {
  const labels = Object.values(androidStrings.nativeLabels).join(' ');
  expect(collectCaptures(kotlinSource, /replace\("\{(\w+)\}"/g)).toEqual(
    collectCaptures(labels, /\{(\w+)\}/g),
  );
});

test('Kotlin opens every settings page that the adapter can request', () => {
  const pages = collectCaptures(readKotlinSource('SettingsPages.kt'), /"(\w+)" ->/g);
  expect(pages).toEqual(new Set(['usageAccess', 'battery', ...coverFailures]));
});

test('Home has a message for every cover failure that Kotlin reports', () => {
  expect(new Set(Object.keys(lockStrings.banner.coverFailed))).toEqual(coverFailures);
});

test('the simulated status has the fields that Kotlin returns', async () => {
  const [statusSource] = kotlinSource.match(/fun getEnforcementStatus[^]+?\n {4}\}/);
  const status = await createSimulatedPhone(0).screenTime.getEnforcementStatus();
  expect(new Set(Object.keys(status))).toEqual(collectCaptures(statusSource, /"(\w+)" to/g));
});

describe('preferences of version 1', () => {
  test('are read from the same files', () => {
    expect(collectCaptures(kotlinSource, /getSharedPreferences\("([\w-]+)"/g)).toEqual(
      new Set(['fairtime-blocking', 'fairtime-text']),
    );
  });

  test('hold every JSON key that Kotlin requires', () => {
    const requiredKeys = collectCaptures(
      readKotlinSource('StateJson.kt'),
      /json\.get\w+\("(\w+)"\)/g,
    );
    expect(VERSION_1_JSON_KEYS).toEqual(expect.arrayContaining([...requiredKeys]));
  });
});

test('Kotlin forwards every event type that the usage calculation reads', () => {
  const forwardedCodes = collectCaptures(readKotlinSource('decision/UsageEvent.kt'), /\((\d+)\)/g);
  expect([...forwardedCodes]).toEqual(
    expect.arrayContaining(Object.values(EVENT_TYPES).map(String)),
  );
});
