const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const { findLinkedModule, prebuildProject, REPOSITORY_ROOT } = require('./support/expoProject');

const ROOT_VIEW_FACTORY = 'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory';

let projectRoot;

function readProjectFile(filePath) {
  return fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
}

before(() => {
  projectRoot = prebuildProject('ios');
});

describe('a background launch', () => {
  test('starts the React host from the app delegate when no scene is connected', () => {
    assert.match(
      readProjectFile('ios/Fairtime/AppDelegate.swift'),
      /connectedScenes\.isEmpty else \{ return \}\s+factory\.rootViewFactory\.initializeReactHost\(/,
    );
  });

  test('leaves the window to the scene delegate', () => {
    assert.doesNotMatch(readProjectFile('ios/Fairtime/AppDelegate.swift'), /startReactNative/);
  });

  test('calls a method that the installed React Native declares', () => {
    assert.match(
      readProjectFile(`${ROOT_VIEW_FACTORY}.h`),
      /initializeReactHostWithLaunchOptions:.+\s+bundleConfiguration:.+\s+devMenuConfiguration:.+;/,
    );
  });

  test('reports the colour scheme under the names that React Native observes', () => {
    const [, name, key] = readProjectFile('ios/Fairtime/AppDelegate.swift').match(
      /Notification\.Name\("(\w+)"\),\s+object: nil,\s+userInfo: \["(\w+)"/,
    );
    const constants = readProjectFile('node_modules/react-native/React/Base/RCTConstants.m');
    assert.ok(constants.includes(`${name} = @"${name}"`));
    assert.ok(constants.includes(`${name}TraitCollectionKey = @"${key}"`));
  });

  test('relies on a factory that creates its host only once', () => {
    assert.match(readProjectFile(`${ROOT_VIEW_FACTORY}.mm`), /if \(self\.reactHost\) \{\s+return;/);
  });
});

describe('modules/fairtime-health', () => {
  test('is linked on iOS', () => {
    const { modules } = findLinkedModule(projectRoot, 'apple', 'fairtime-health');
    assert.equal(modules[0].class, 'FairtimeHealthModule');
  });

  test('is linked on Android', () => {
    const [project] = findLinkedModule(projectRoot, 'android', 'fairtime-health').projects;
    assert.equal(project.modules[0].classifier, 'app.fairtime.health.FairtimeHealthModule');
  });

  test('uses the Health Connect client of react-native-health-connect', () => {
    const [moduleVersion, libraryVersion] = [
      'modules/fairtime-health',
      'node_modules/react-native-health-connect',
    ].map((directory) => {
      const gradlePath = path.join(REPOSITORY_ROOT, directory, 'android/build.gradle');
      return fs.readFileSync(gradlePath, 'utf8').match(/connect-client:([\w.-]+)/)[1];
    });
    assert.equal(moduleVersion, libraryVersion);
  });
});
