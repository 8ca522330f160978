const assert = require('node:assert/strict');

const { changeDevice, pressControl } = require('./support/actions');
const { enlargeText } = require('./support/largeText');
const { setUpPhoneTests } = require('./support/phoneTests');

const SMALL_VIEWPORT = { width: 320, height: 568 };
const SCROLL_DURATION_MS = 500;
const WORKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const testOnPhone = setUpPhoneTests();

/** Whether the last occurrence of `text` is the topmost element at its own centre. */
function isUncovered(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
}

const openSmallPhone = (scenario) => (preview) =>
  preview.openScenario(scenario, { viewport: SMALL_VIEWPORT });

for (const text of ['Need 20 more Credits', '30 Credits', 'First unlock today']) {
  testOnPhone(`the sheet shows "${text}" at 320 x 568`, openSmallPhone('free'), async (page) => {
    await pressControl(page, 'Unlock', '30 min');
    assert.equal(await isUncovered(page, text), true);
  });
}

testOnPhone('a period without days says so at 320 x 568', openSmallPhone('free'), async (page) => {
  await pressControl(page, 'Limits', 'Work', ...WORKDAY_NAMES, 'Save quiet hours');
  assert.equal(await isUncovered(page, 'Choose at least one day.'), true);
});

testOnPhone(
  'Android’s permission instruction is visible at 320 x 568',
  openSmallPhone('fresh'),
  async (page) => {
    await changeDevice(page, ({ adapters }) => {
      const steps = ['usageAccess', 'overlay'].map((id) => ({ id, isGranted: false }));
      adapters.screenTime.getAccessStatus = async () => ({ isGranted: false, steps });
    });
    await pressControl(page, 'Continue', 'Continue', 'Continue');
    assert.equal(
      await isUncovered(page, 'Find Fairtime in the list, turn it on and come back.'),
      true,
    );
  },
);

testOnPhone(
  'the last button of a tall footer can be scrolled to with large text at 320 x 568',
  openSmallPhone('fresh'),
  async (page) => {
    await changeDevice(page, ({ state }) => {
      state.screenTime.accessErrorCode = 'SCREEN_TIME_RESTRICTED';
    });
    await pressControl(page, 'Continue', 'Continue', 'Continue', 'Allow screen-time access');
    await enlargeText(page);
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(SCROLL_DURATION_MS);
    assert.equal(await isUncovered(page, 'Skip for now'), true);
  },
);
