const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins'];
const APPLE_TEAM_ID = 'ABCDE12345';

/** Creates a directory that is deleted when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fairtime-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the executable `name` of an installed package in `projectRoot`, and returns its output. */
function runPackageCommand(projectRoot, name, args) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, APPLE_TEAM_ID, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates the native project of `platform` in a copy of the app, and returns the copy's root. */
function prebuildProject(platform) {
  const projectRoot = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  runPackageCommand(projectRoot, 'expo', ['prebuild', '--no-install', '--platform', platform]);
  return projectRoot;
}

/** Returns the autolinking entry of `packageName`. `platform` is `apple` or `android`. */
function findLinkedModule(projectRoot, platform, packageName) {
  const args = ['resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(runPackageCommand(projectRoot, 'expo-modules-autolinking', args));
  return modules.find((module) => module.packageName === packageName);
}

module.exports = {
  APPLE_TEAM_ID,
  REPOSITORY_ROOT,
  createTemporaryDirectory,
  findLinkedModule,
  prebuildProject,
  runPackageCommand,
};
