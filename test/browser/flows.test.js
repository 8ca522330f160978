const assert = require('node:assert/strict');

const {
  advanceMinutes,
  changeDevice,
  earnWithBreathwork,
  fillField,
  findControl,
  openTab,
  pressControl,
  waitForText,
} = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

const testOnPhone = setUpPhoneTests();

function isShielded(page, appLabel) {
  return page.evaluate(
    (label) => window.fakeDevice.adapters.screenTime.isShielded(label),
    appLabel,
  );
}

async function completeOnboarding(page) {
  await pressControl(page, 'Continue', 'Continue', 'Continue');
  await pressControl(page, 'Allow screen-time access', 'Allow health access');
  await waitForText(page, 'Set your daily goals');
  await pressControl(page, 'Continue', 'Choose apps', 'Clips', 'Feed', 'Done', 'Save');
  await waitForText(page, '2 apps locked');
}

async function buyMinutes(page, opener, preset) {
  await pressControl(page, opener, preset, 'Confirm');
  await page.getByRole('slider').waitFor({ state: 'detached' });
}

async function dragAcross(page, locator, fromFraction, toFraction) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

testOnPhone('a new user locks apps, buys time, and sees them lock again', 'fresh', async (page) => {
  await completeOnboarding(page);
  await waitForText(page, 'buys 10 min');
  await waitForText(page, 'Daily credits');
  assert.equal(await isShielded(page, 'Clips'), true);

  await pressControl(page, 'Unlock', '30 min');
  await waitForText(page, 'Need 20 more Credits');
  assert.equal(await findControl(page, 'Confirm').isDisabled(), true);

  await pressControl(page, 'Need 20 more Credits', '5 min', 'Start');
  await advanceMinutes(page, 5);
  await pressControl(page, 'Done', 'Confirm');
  await waitForText(page, '40 Credits');
  assert.equal(await isShielded(page, 'Clips'), false);

  await buyMinutes(page, 'Add time', '15 min');
  await waitForText(page, '25 Credits');
  await advanceMinutes(page, 44);
  assert.equal(await isShielded(page, 'Clips'), false);
  await advanceMinutes(page, 1);
  await waitForText(page, '2 apps locked');
  assert.equal(await isShielded(page, 'Clips'), true);
});

testOnPhone('"Spend Credits" in a locked app opens it until the end', 'free', async (page) => {
  const panel = page.locator('#dev-panel');
  await panel.getByRole('button', { name: 'Dev' }).click();
  await panel.getByRole('button', { name: 'Spend Credits' }).click();
  await panel.getByRole('button', { name: 'Dev' }).click();
  await pressControl(page, 'Confirm');
  await waitForText(page, 'Unlocked until');
  assert.equal(await isShielded(page, 'Clips'), false);

  await advanceMinutes(page, 5);
  await waitForText(page, '2 apps locked');
  assert.equal(await isShielded(page, 'Clips'), true);
});

testOnPhone('dragging the slider prices the unlock', 'free', async (page) => {
  await pressControl(page, 'Unlock');
  await dragAcross(page, page.getByRole('slider'), 0.03, 1);
  await waitForText(page, 'Need 230 more Credits');
});

testOnPhone('an unlock survives a restart', 'free', async (page) => {
  await buyMinutes(page, 'Unlock', '5 min');
  await page.reload();
  await waitForText(page, 'Unlocked until 6:2');
  assert.equal(await isShielded(page, 'Clips'), false);
});

testOnPhone('a Pro user earns from reading and spends it', 'free', async (page) => {
  await openTab(page, 'Earn');
  await pressControl(page, 'Reading', 'Choose apps and turn on', 'Subscribe for', 'Books', 'Done');
  await waitForText(page, '6 more min to start earning');
  await pressControl(page, 'Back');
  await openTab(page, 'Home');

  const panel = page.locator('#dev-panel');
  await panel.getByRole('button', { name: 'Dev' }).click();
  await panel.getByLabel('App', { exact: true }).selectOption('Books');
  await panel.getByLabel('Minutes of use').fill('20');
  await panel.getByRole('button', { name: 'Add usage' }).click();
  await panel.getByRole('button', { name: 'Dev' }).click();
  await pressControl(page, 'Refresh');
  await waitForText(page, '30 Credits added');

  await buyMinutes(page, 'Unlock', '30 min');
  await waitForText(page, '10 Credits');
  assert.equal(await isShielded(page, 'Clips'), false);
});

testOnPhone('a free user breathes, earns and unlocks', 'free', async (page) => {
  await earnWithBreathwork(page);
  await waitForText(page, '60 Credits earned');
  await pressControl(page, 'Done');
  await openTab(page, 'Home');
  await buyMinutes(page, 'Unlock', '1 h');
  assert.equal(await isShielded(page, 'Feed'), false);
});

testOnPhone('a rule is added, edited and deleted by a swipe', 'free', async (page) => {
  await openTab(page, 'Rules');
  await pressControl(page, 'Add rule', 'Save rule', 'Breathe 10 min any day');
  await fillField(page, 'Reward', ' 25 ');
  await pressControl(page, 'Saturday', 'Sunday', 'Save rule');
  const rule = findControl(page, 'Breathe 10 min on weekdays, earn 25 Credits');
  await page.getByText('Edit rule').waitFor({ state: 'detached' });
  await dragAcross(page, rule, 0.95, 0.1);
  await waitForText(page, 'No rules yet');
  assert.equal(await page.getByText('Edit rule').count(), 0);
});

testOnPhone(
  'a free user reads seven days of Stats and is offered Pro for more',
  'lapsed',
  async (page) => {
    await openTab(page, 'Stats');
    await page.getByTestId('chart-column-5').first().click();
    await waitForText(page, 'Yesterday');
    await pressControl(page, '30 days');
    await waitForText(page, 'See how your habits change');
  },
);

testOnPhone('a Pro user reads all history by week', 'pro', async (page) => {
  await openTab(page, 'Stats');
  await pressControl(page, 'All', 'Previous week');
  await waitForText(page, 'Jan 3 – Jan 9');
});

testOnPhone('deleting all data removes the shield and restarts onboarding', 'pro', async (page) => {
  await changeDevice(page, ({ state }) => (state.health.status = 'denied'));
  await pressControl(page, 'Settings', 'Delete all data', 'Delete everything');
  await waitForText(page, 'Lock the apps that take your time');
  assert.equal(await isShielded(page, 'Clips'), false);

  await changeDevice(page, ({ adapters }) => adapters.screenTime.setAccess(false));
  await completeOnboarding(page);
  await waitForText(page, 'buys 10 min');
});
