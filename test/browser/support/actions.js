const IDLE_DURATION_MS = 600;
// Longer than the interval within which the app treats two taps as a double tap.
const TAP_INTERVAL_MS = 420;
const DOUBLE_TAP_DISTANCE = 48;
const TAPPABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Locates the app's control whose accessible name starts with `name`. */
function findControl(page, name) {
  const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  const app = page.locator('body');
  return TAPPABLE_ROLES.map((role) => app.getByRole(role, { name: pattern }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

/** Taps each named control in order. */
function pressControl(page, ...names) {
  return clickInOrder(
    page,
    names.map((name) => findControl(page, name)),
  );
}

function openTab(page, name) {
  return clickInOrder(page, [page.getByRole('tab', { name, exact: true })]);
}

/** Pauses only before a click that would count as a double tap, and after the last click. */
async function clickInOrder(page, locators) {
  let lastClick = null;
  for (const locator of locators) {
    await locator.hover();
    const box = await locator.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (lastClick && Math.hypot(x - lastClick.x, y - lastClick.y) <= DOUBLE_TAP_DISTANCE) {
      await page.waitForTimeout(Math.max(0, lastClick.atMs + TAP_INTERVAL_MS - Date.now()));
    }
    await locator.click();
    lastClick = { x, y, atMs: Date.now() };
  }
  if (lastClick) await page.waitForTimeout(TAP_INTERVAL_MS);
}

/** Drags from the centre of `locator` by `offset`, in points. */
async function dragBy(page, locator, offset) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 20 });
  await page.mouse.up();
}

function waitForText(page, text) {
  return page.locator('body').getByText(text).filter({ visible: true }).first().waitFor();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Runs `change(window.fakeDevice, argument)` in the page, then simulates a return to the app. */
async function changeDevice(page, change, argument) {
  await (await page.evaluateHandle(() => window.fakeDevice)).evaluate(change, argument);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function advanceMinutes(page, minutes) {
  return changeDevice(
    page,
    ({ adapters }, durationMs) => adapters.clock.advance(durationMs),
    minutes * 60_000,
  );
}

/** Waits until the app has sent nothing to expo-sqlite's worker for `IDLE_DURATION_MS`. */
function waitForIdleDatabase(page) {
  return page.evaluate(
    (idleDurationMs) =>
      new Promise((resolve) => {
        const { postMessage } = Worker.prototype;
        function resolveIdle() {
          Worker.prototype.postMessage = postMessage;
          resolve();
        }
        let timer = setTimeout(resolveIdle, idleDurationMs);
        Worker.prototype.postMessage = function postAndRestartTimer(...args) {
          clearTimeout(timer);
          timer = setTimeout(resolveIdle, idleDurationMs);
          postMessage.apply(this, args);
        };
      }),
    IDLE_DURATION_MS,
  );
}

async function earnWithBreathwork(page) {
  await openTab(page, 'Earn');
  await pressControl(page, 'Start breathwork', 'Start');
  await waitForText(page, 'Breathe in');
  await advanceMinutes(page, 5);
  await waitForText(page, 'Credits earned');
}

module.exports = {
  advanceMinutes,
  changeDevice,
  dragBy,
  earnWithBreathwork,
  fillField,
  findControl,
  openTab,
  pressControl,
  waitForIdleDatabase,
  waitForText,
};
