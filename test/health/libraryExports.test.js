import fs from 'node:fs';
import path from 'node:path';

import * as healthKit from '@kingstinct/react-native-healthkit';
import * as healthKitTypes from '@kingstinct/react-native-healthkit/types';
import * as healthConnect from 'react-native-health-connect';

import { HEALTH_CONNECT_ENUMS } from './healthConnectRecords';
import { createHealthConnectSimulator } from './healthConnectSimulator';
import { HEALTH_KIT_ENUMS } from './healthKitObjects';
import { createHealthKitSimulator } from './healthKitSimulator';

// The HealthKit module binds its native methods on import.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => () => {} }) },
}));

/** Returns the sorted member names that `src/adapters/<platform>/health*.js` use on `objectName`. */
function findUsedMemberNames(platform, objectName) {
  const directory = path.resolve('src/adapters', platform);
  const sourceText = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.startsWith('health'))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
  const matches = sourceText.matchAll(new RegExp(`\\b${objectName}\\s*\\.(\\w+)`, 'g'));
  return [...new Set(Array.from(matches, (match) => match[1]))].sort();
}

describe.each([
  ['ios', 'healthKit', healthKit, createHealthKitSimulator],
  ['android', 'healthConnect', healthConnect, createHealthConnectSimulator],
])('%s', (platform, objectName, installedLibrary, createSimulator) => {
  const usedNames = findUsedMemberNames(platform, objectName);

  test.each(usedNames)('the installed library exports the function %s', (name) => {
    expect(installedLibrary[name]).toEqual(expect.any(Function));
  });

  test('the simulator has exactly the functions that the adapter calls', () => {
    expect(Object.keys(createSimulator().library).sort()).toEqual(usedNames);
  });
});

test.each([
  ['HealthKit', healthKitTypes, HEALTH_KIT_ENUMS],
  ['Health Connect', healthConnect, HEALTH_CONNECT_ENUMS],
])('the %s simulator has the enum values of the installed library', (_, library, enums) => {
  expect({ ...library }).toMatchObject(enums);
});
