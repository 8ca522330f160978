const assert = require('node:assert/strict');

const { openScreen, SCREENS } = require('./screens');
const { openTab, pressControl, waitForText } = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

const SMALL_VIEWPORT = { width: 320, height: 568 };
const NO_WEEKDAY_SCREEN = SCREENS.find(({ name }) => name === 'rule-form-no-weekday');

const testOnPhone = setUpPhoneTests();

testOnPhone(
  'the error of a rule without a weekday is above the Save button at 320 x 568',
  (preview) => openScreen(preview, NO_WEEKDAY_SCREEN, { viewport: SMALL_VIEWPORT }),
  async (page) => {
    const errorBox = await page.getByText('Choose at least one day.').boundingBox();
    const buttonBox = await page.getByRole('button', { name: 'Save rule' }).boundingBox();
    assert.ok(errorBox.y > 0 && errorBox.y + errorBox.height < buttonBox.y);
  },
);

testOnPhone(
  'the amount field stays in place when the deferral notice appears',
  'pro',
  async (page) => {
    await openTab(page, 'Rules');
    await pressControl(page, 'Add rule', 'Steps');
    const field = page.getByRole('textbox', { name: 'Amount to reach' });
    const initialBox = await field.boundingBox();
    await field.fill('5000');
    await waitForText(page, 'already reached this');
    assert.deepEqual(await field.boundingBox(), initialBox);
  },
);
