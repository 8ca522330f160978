const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const {
  REPOSITORY_ROOT,
  createTemporaryDirectory,
  runPackageCommand,
} = require('./support/expoProject');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const EXPECTED_FONT_FILES = [
  'Ionicons.ttf',
  'Manrope_500Medium.ttf',
  'Manrope_600SemiBold.ttf',
  'Manrope_700Bold.ttf',
  'Manrope_800ExtraBold.ttf',
];

const outputDirectory = createTemporaryDirectory();
runPackageCommand(REPOSITORY_ROOT, 'expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

const readOutput = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));
const { fileMetadata } = JSON.parse(readOutput('metadata.json'));

for (const platform of PLATFORMS) {
  describe(`the ${platform} production bundle`, () => {
    const bytecode = readOutput(fileMetadata[platform].bundle);
    // The paths start at the repository root, and include the assets.
    const { sources } = JSON.parse(readOutput(`${fileMetadata[platform].bundle}.map`));
    const filterSources = (pattern) => sources.filter((source) => pattern.test(source));

    test('is Hermes bytecode', () => {
      assert.equal(bytecode.readBigUInt64LE(0), HERMES_MAGIC_NUMBER);
    });

    test(`is at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      context.diagnostic(`${platform}: ${bytecode.length} bytes`);
      assert.ok(bytecode.length <= MAX_BUNDLE_BYTES, `The bundle has ${bytecode.length} bytes`);
    });

    test('contains nothing from dev/, test/ or bench/', () => {
      assert.deepEqual(filterSources(/^\/(dev|test|bench)\//), []);
    });

    test('contains the adapters of its own platform only', () => {
      assert.deepEqual(filterSources(/^\/src\/adapters\/platformAdapters\./), [
        `/src/adapters/platformAdapters.${platform}.js`,
      ]);
    });

    test('ships only the fonts that the app uses', () => {
      const fontFiles = filterSources(/\.(ttf|otf)$/).map((source) => path.basename(source));
      assert.deepEqual(fontFiles.sort(), EXPECTED_FONT_FILES);
    });
  });
}
