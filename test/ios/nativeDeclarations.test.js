import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const LIBRARY_DIRECTORY = 'node_modules/react-native-device-activity';
const SWIFT_FUNCTION_PATTERN = /Function\("(\w+)"\)/g;

function readFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function readDirectory(relativePath) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, relativePath));
  return fileNames.map((fileName) => readFile(path.join(relativePath, fileName))).join('\n');
}

function listMatches(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];
}

const adapterSource = readDirectory('src/adapters/ios');
const moduleIndexSource = readFile('modules/fairtime-ios/index.js');
const moduleSwiftSource = readDirectory('modules/fairtime-ios/ios');
const librarySwiftSource = readDirectory(`${LIBRARY_DIRECTORY}/ios`);

describe('react-native-device-activity', () => {
  test.each(listMatches(adapterSource, /deviceActivity\s*\.(\w+)/g))('exports %s', (name) => {
    expect(deviceActivity[name]).toBeDefined();
  });

  test('declares every simulated function in Swift', () => {
    const simulatedNames = Object.keys(createSimulatedIphone(0).system.nativeFunctions);
    const declaredNames = listMatches(librarySwiftSource, SWIFT_FUNCTION_PATTERN);
    expect(declaredNames).toEqual(expect.arrayContaining(simulatedNames));
  });

  test.each(listMatches(readFile('src/adapters/ios/selection.js'), /\bmetadata\.(\w+)/g))(
    'declares the selection field %s in Swift',
    (name) => {
      expect(listMatches(librarySwiftSource, /@Field\s+var (\w+)/g)).toContain(name);
    },
  );

  test('reads every stored shield property in its extension', async () => {
    const { screenTime, system } = createSimulatedIphone(0);
    await screenTime.updateShieldText({ message: 'Balance', canNotify: true });
    const { triggeredBy, updatedAt, ...properties } =
      system.userDefaults.get('shieldConfiguration');
    const extensionSource = readDirectory(`${LIBRARY_DIRECTORY}/targets/ShieldConfiguration`);
    expect(listMatches(extensionSource, /\["(\w+)"\]/g)).toEqual(
      expect.arrayContaining(Object.keys(properties)),
    );
  });
});

describe('modules/fairtime-ios', () => {
  test.each(listMatches(adapterSource, /nativeModule\.(\w+)/g))('exports %s', (name) => {
    expect(listMatches(moduleIndexSource, /export (?:function|const) (\w+)/g)).toContain(name);
  });

  test.each(listMatches(moduleIndexSource, /nativeModule\.(\w+)/g))('declares %s', (name) => {
    expect(listMatches(moduleSwiftSource, SWIFT_FUNCTION_PATTERN)).toContain(name);
  });

  test('declares the module name that JavaScript requires', () => {
    expect(listMatches(moduleSwiftSource, /\bName\("(\w+)"\)/g)).toEqual(
      listMatches(moduleIndexSource, /requireNative\w+\('(\w+)'/g),
    );
  });

  test('declares the view that JavaScript requires', () => {
    const [viewName] = listMatches(moduleIndexSource, /requireNativeView\('\w+', '(\w+)'/g);
    expect(moduleSwiftSource).toContain(`View(${viewName}.self)`);
  });

  test('declares the view props that JavaScript passes', () => {
    const passedProps = listMatches(
      readFile('src/components/picker/ActivityIcons.js'),
      /(\w+)=\{/g,
    );
    expect([...listMatches(moduleSwiftSource, /@Field var (\w+)/g), 'style']).toEqual(passedProps);
  });

  test('declares the class that autolinking loads', () => {
    const { apple } = JSON.parse(readFile('modules/fairtime-ios/expo-module.config.json'));
    expect(listMatches(moduleSwiftSource, /class (\w+): Module/g)).toEqual(apple.modules);
  });
});
