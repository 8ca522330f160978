const assert = require('node:assert/strict');

const { pressControl, waitForText } = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

const SMALL_VIEWPORT = { width: 320, height: 568 };

const testOnPhone = setUpPhoneTests();

/** Whether the text is the topmost element at its own centre, without any scrolling. */
function isUncovered(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

testOnPhone(
  'the cost and the shortfall are visible without scrolling at 320 x 568',
  (preview) => preview.openScenario('free', { viewport: SMALL_VIEWPORT }),
  async (page) => {
    await pressControl(page, 'Unlock', '30 min');
    assert.equal(await isUncovered(page, 'Need 20 more Credits'), true);
    assert.equal(await isUncovered(page, '30 Credits'), true);
  },
);

testOnPhone('the dev panel lets time pass into quiet hours', 'limits', async (page) => {
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await page.getByLabel('Time of day').fill('00:10');
  await page.getByRole('button', { name: 'Let time pass until' }).click();
  await waitForText(page, 'Quiet until 7:00 AM');
});
