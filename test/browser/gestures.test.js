const assert = require('node:assert/strict');

const {
  dragBy,
  earnWithBreathwork,
  findControl,
  openTab,
  pressControl,
  waitForText,
} = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

const testOnPhone = setUpPhoneTests();

const SECOND_TAP_DELAY_MS = 200;
const TRANSITION_MS = 800;
const HEALTH_STEP_TAPS = ['Continue', 'Continue', 'Continue', 'Allow screen-time access'];

/**
 * The taps carry their own timestamps, so a slow machine cannot turn them into two single taps. The
 * second one is delivered late, when the next screen is already under it.
 */
async function doubleTap(page, name) {
  const control = findControl(page, name);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const tap = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  const startMs = Date.now();
  for (const timestampMs of [startMs, startMs + SECOND_TAP_DELAY_MS]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        ...tap,
        type,
        timestamp: timestampMs / 1000,
      });
    }
    await page.waitForTimeout(TRANSITION_MS);
  }
}

function readHeading(page) {
  return page.getByRole('heading').first().textContent();
}

async function isSheetOpen(page) {
  await page.waitForTimeout(TRANSITION_MS);
  return (await page.getByRole('slider').count()) === 1;
}

testOnPhone('a double tap on Continue moves one step', 'fresh', async (page) => {
  await doubleTap(page, 'Continue');
  assert.match(
    await page.getByRole('img', { name: /^Step/ }).getAttribute('aria-label'),
    /^Step 2/,
  );
});

testOnPhone('a double tap on Skip on the health step stops at Goals', 'fresh', async (page) => {
  await pressControl(page, ...HEALTH_STEP_TAPS);
  await doubleTap(page, 'Skip for now');
  assert.equal(await readHeading(page), 'Set your daily goals');
});

testOnPhone('a double tap on Continue on Goals stops at the picker', 'fresh', async (page) => {
  await pressControl(page, ...HEALTH_STEP_TAPS, 'Skip for now');
  await doubleTap(page, 'Continue');
  assert.equal(await readHeading(page), 'Apps to lock');
});

testOnPhone('a double tap on Done after breathwork stops at Earn', 'free', async (page) => {
  await earnWithBreathwork(page);
  await doubleTap(page, 'Done');
  assert.equal(await readHeading(page), 'Earn');
});

testOnPhone('a double tap on "Save rule" buys no subscription', 'free', async (page) => {
  await openTab(page, 'Rules');
  await pressControl(page, 'Walk 10,000');
  await doubleTap(page, 'Save rule');
  await waitForText(page, 'Subscribe for');
  assert.equal(await page.evaluate(() => window.fakeDevice.state.billing.productId), null);
});

testOnPhone('a double tap on Unlock leaves the sheet open', 'free', async (page) => {
  // On a phone this tall, the second tap lands on the backdrop above the sheet.
  await page.setViewportSize({ width: 430, height: 932 });
  await doubleTap(page, 'Unlock');
  assert.equal(await isSheetOpen(page), true);
});

testOnPhone('dragging the slider downwards keeps the sheet open', 'free', async (page) => {
  await pressControl(page, 'Unlock');
  await dragBy(page, page.getByRole('slider'), { x: 20, y: 250 });
  assert.equal(await isSheetOpen(page), true);
});

testOnPhone('dragging the handle downwards closes the sheet', 'free', async (page) => {
  await pressControl(page, 'Unlock');
  await dragBy(page, page.getByTestId('sheet-handle'), { x: 0, y: 250 });
  assert.equal(await isSheetOpen(page), false);
});
