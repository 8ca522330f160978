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

describe('authorization errors', () => {
  const authorizationSource = readFile('src/adapters/ios/authorization.js');

  test.each(listMatches(authorizationSource, /^ {2}(\w+): '[A-Z_]+',$/gm))(
    'Swift reports %s under its own name',
    (name) => {
      expect(moduleSwiftSource).toContain(`case .${name}: return "${name}"`);
    },
  );
});

describe.each([
  ['ActivityMonitorExtension', ['executeActionsForEvent', 'persistToUserDefaults']],
  ['ShieldAction', ['handle']],
  ['ShieldConfiguration', ['buildShield']],
])("Fairtime's %s", (targetName, libraryFunctionNames) => {
  const ownSource = readDirectory(`modules/fairtime-ios/targets/${targetName}`);
  const templateSource = readDirectory(`${LIBRARY_DIRECTORY}/targets/${targetName}`);
  const listOverrides = (source) =>
    listMatches(source, /override func ([^{]+)\{/g).map((text) => text.replace(/\s/g, ''));

  test("subclasses the library's class", () => {
    expect(listMatches(ownSource, /class \w+: (\w+)/g)).toEqual(
      listMatches(templateSource, /^class (\w+):/gm),
    );
  });

  test('is the principal class', () => {
    expect(listMatches(ownSource, /PRODUCT_MODULE_NAME\)\.(\w+)/g)).toEqual(
      listMatches(ownSource, /class (\w+):/g),
    );
  });

  test.each(listOverrides(ownSource))('overrides %s as the library declares it', (signature) => {
    expect(listOverrides(templateSource)).toContain(signature);
  });

  test.each(libraryFunctionNames)('calls %s, which the library declares', (name) => {
    expect(ownSource).toContain(`${name}(`);
    expect(librarySwiftSource + templateSource).toContain(`func ${name}(`);
  });
});

test("the shield extension reads Fairtime's own shield from the key that the adapter writes", async () => {
  const { screenTime, system, createToken } = createSimulatedIphone(0);
  await screenTime.shield(createToken('Clips'));
  const source = readDirectory('modules/fairtime-ios/targets/ShieldConfiguration');
  const storageKey = listMatches(source, /forKey: "(\w+)"/g).at(-1);
  expect(system.userDefaults.get(storageKey)).toHaveProperty('primaryButtonLabel');
});

describe('the trial shield', () => {
  const readTarget = (name) => readDirectory(`modules/fairtime-ios/targets/${name}`);

  test.each(['ShieldAction', 'ShieldConfiguration'])(
    '%s uses the key that the adapter writes',
    (targetName) => {
      const { screenTime, system, createToken } = createSimulatedIphone(0);
      screenTime.trialShield.start(createToken('Clips'));
      const [storageKey] = listMatches(readTarget(targetName), /forKey: "(\w+)"/g);
      expect(system.userDefaults.get(storageKey)).toHaveProperty('primaryButtonLabel', 'Undo');
    },
  );

  test('ShieldAction clears the store that the module fills', () => {
    const pattern = /ManagedSettingsStore\(named: \.init\("(\w+)"/g;
    const [storeName] = listMatches(moduleSwiftSource, pattern);
    expect(listMatches(readTarget('ShieldAction'), pattern)).toEqual([storeName]);
  });
});
