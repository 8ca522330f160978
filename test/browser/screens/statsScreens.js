const {
  advanceMinutes,
  changeDevice,
  fillField,
  openTab,
  pressControl,
  waitForText,
} = require('../support/actions');

const DAY_MS = 86_400_000;
const MINUTES_TO_NIGHT = 5 * 60 + 15;
const APP_LIST_TAPS = ['2 apps locked', 'Change selection'];

function advanceDays(page, dayCount) {
  return changeDevice(page, ({ adapters }, ms) => adapters.clock.advance(ms), dayCount * DAY_MS);
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

module.exports = [
  { name: 'stats-empty', scenario: 'free', tab: 'Stats' },
  {
    name: 'stats-first-days',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, async ({ adapters }) => {
        const connection = await adapters.databaseFile.open();
        await connection.execAsync(
          'UPDATE profile SET usageBeforeMin = NULL; DELETE FROM noticeDismissal',
        );
      });
      await advanceDays(page, 2);
      await page.reload();
      await openTab(page, 'Stats');
      await waitForText(page, 'Use before Fairtime');
    },
  },
  {
    name: 'stats-lock-off',
    scenario: 'pro',
    tab: 'Stats',
    async open(page) {
      await advanceDays(page, 1);
      await changeDevice(page, ({ adapters }) => adapters.screenTime.setAccess(false));
      await waitForText(page, 'Leaves out 1 day');
      await advanceDays(page, 1);
      await waitForText(page, 'Leaves out 2 days');
    },
  },
  {
    name: 'stats-no-average',
    scenario: 'denied',
    tab: 'Stats',
    async open(page) {
      await advanceDays(page, 2);
      await waitForText(page, 'No average yet');
    },
  },
  { name: 'stats-free', scenario: 'lapsed', tab: 'Stats' },
  { name: 'stats-week', scenario: 'pro', tab: 'Stats' },
  {
    name: 'stats-month',
    scenario: 'pro',
    tab: 'Stats',
    taps: ['30 days'],
    open: (page) => waitForText(page, 'Dec 14'),
  },
  {
    name: 'stats-month-credits',
    scenario: 'pro',
    tab: 'Stats',
    taps: ['30 days'],
    async open(page) {
      await waitForText(page, 'Dec 14');
      await pressControl(page, 'Previous day');
      await scrollToText(page, 'Credits per day');
    },
  },
  { name: 'stats-all', scenario: 'pro', tab: 'Stats', taps: ['All'] },
  { name: 'stats-ten-years', scenario: 'ten-years', tab: 'Stats', taps: ['All', 'A year earlier'] },
  {
    name: 'stats-source-history',
    scenario: 'pro',
    taps: ['Steps', 'Previous day'],
    open: (page) => scrollToText(page, 'Last 14 days'),
  },
  {
    name: 'activity-carried-balance',
    scenario: 'lapsed',
    async open(page) {
      await advanceDays(page, 6);
      await pressControl(page, 'See all');
      await waitForText(page, 'Carried from earlier days');
    },
  },
  {
    name: 'activity-added-and-urgent',
    scenario: 'limits',
    async open(page) {
      await advanceMinutes(page, MINUTES_TO_NIGHT);
      await pressControl(page, 'Quiet hours', 'Something urgent');
      await advanceMinutes(page, 1);
      await pressControl(page, 'Unlock 5 min', 'See all');
      await waitForText(page, 'Urgent unlock');
    },
  },
  {
    name: 'picker-list-source',
    scenario: 'pro',
    tab: 'Earn',
    taps: ['Reading', '2 apps count'],
  },
  {
    name: 'picker-list-search',
    scenario: 'free',
    taps: APP_LIST_TAPS,
    open: (page) => fillField(page, 'Search apps', 'l'),
  },
];
