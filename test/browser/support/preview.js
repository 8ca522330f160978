const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const { chromium } = require('playwright-core');
const sirv = require('sirv');
const which = require('which');

const DEV_DIRECTORY = path.resolve(__dirname, '../../../dev');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const START_TIME_MS = Date.parse('2027-01-10T18:15:00-05:00');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Builds the browser preview into dev/dist, minified as a release is. */
function exportPreview() {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '-p', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findChromium() {
  const commandPaths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? commandPaths.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Serves dev/dist and starts Chromium. PREVIEW_URL selects a running `npm run dev` instead. */
async function startPreview() {
  const serveFiles = sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, dev: true });
  const server = http.createServer(serveFiles).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });

  return {
    origin,
    openScenario: (scenario, options) => openScenario({ browser, origin }, scenario, options),
    async stop() {
      await browser.close();
      server.close();
    },
  };
}

/** Opens `scenario` on a new phone. `problems` collects console errors and external requests. */
async function openScenario({ browser, origin }, scenario, contextOptions) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    ...contextOptions,
  });
  await context.addInitScript((offsetMs) => {
    const getRealNowMs = Date.now;
    Date.now = () => getRealNowMs() + offsetMs;
  }, START_TIME_MS - Date.now());

  const page = await context.newPage();
  const problems = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.stack));
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(origin))
      problems.push(`External request: ${url}`);
  });

  await page.goto(`${origin}/?scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
  page.setDefaultTimeout(20_000);
  return { page, problems, close: () => context.close() };
}

module.exports = { exportPreview, startPreview };
