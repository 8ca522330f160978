const assert = require('node:assert/strict');

const { dragBy, findControl, openTab, pressControl, waitForText } = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

const testOnPhone = setUpPhoneTests();

const SECOND_TAP_DELAY_MS = 200;
const TRANSITION_MS = 800;

async function doubleTap(page, name) {
  const control = findControl(page, name);
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(SECOND_TAP_DELAY_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(TRANSITION_MS);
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

testOnPhone('a double tap on "Save rule" buys no subscription', 'free', async (page) => {
  await openTab(page, 'Rules');
  await pressControl(page, 'Walk 10,000');
  await doubleTap(page, 'Save rule');
  await waitForText(page, 'Subscribe for');
  assert.equal(await page.evaluate(() => window.fakeDevice.state.billing.productId), null);
});

testOnPhone('a double tap on Unlock leaves the sheet open', 'free', async (page) => {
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
