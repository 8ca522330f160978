// Writes every screen to screenshots/<variant>/<name>.png. An argument filters the names by regex.
const path = require('node:path');

const { openScreen, SCREENS } = require('../test/browser/screens');
const { enlargeText } = require('../test/browser/support/largeText');
const { exportPreview, startPreview } = require('../test/browser/support/preview');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const WORKER_COUNT = Number(process.env.WORKER_COUNT ?? 3);
const LAYOUT_DELAY_MS = 200;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const FULL_PAGE_VIEWPORT = { width: 390, height: 1400 };

async function captureScreen(preview, screen) {
  const { page, problems, close } = await openScreen(preview, screen, { deviceScaleFactor: 2 });

  async function captureVariant(variant, viewport) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${screen.name}.png`) });
  }

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await captureVariant(`${colorScheme}-${viewport.width}`, viewport);
    }
  }
  await captureVariant('full-page', FULL_PAGE_VIEWPORT);
  await enlargeText(page);
  await captureVariant('large-text', FULL_PAGE_VIEWPORT);
  await close();
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

async function captureScreenshots() {
  const namePattern = new RegExp(process.argv[2] ?? '');
  const pendingScreens = SCREENS.filter(({ name }) => namePattern.test(name));
  if (!process.env.PREVIEW_URL) exportPreview();
  const preview = await startPreview();

  async function runWorker() {
    while (pendingScreens.length > 0) {
      const screen = pendingScreens.shift();
      await captureScreen(preview, screen).catch((error) => {
        console.error(`${screen.name}: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await preview.stop();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
}

captureScreenshots();
