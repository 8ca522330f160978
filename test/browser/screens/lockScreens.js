const {
  advanceMinutes,
  changeDevice,
  fillField,
  pressControl,
  waitForText,
} = require('../support/actions');

const INTRO_TAPS = ['Continue', 'Continue', 'Continue'];
const GOALS_TAPS = [...INTRO_TAPS, 'Allow screen-time access', 'Allow health access'];
const PICKER_TAPS = [...GOALS_TAPS, 'Continue'];

/** Adds Credits outside the earning rules, for balances that would take years to reach. */
function depositCredits({ adapters }, amount) {
  return adapters.databaseFile
    .open()
    .then((connection) =>
      connection.runAsync(
        "INSERT INTO ledgerEntry (at, date, type, amount) VALUES (?, '2027-01-10', 'preload', ?)",
        [adapters.clock.getNowMs(), amount],
      ),
    );
}

module.exports = [
  { name: 'onboarding-1-lock', scenario: 'fresh' },
  { name: 'onboarding-2-earn', scenario: 'fresh', taps: ['Continue'] },
  { name: 'onboarding-3-spend', scenario: 'fresh', taps: ['Continue', 'Continue'] },
  { name: 'onboarding-4-screen-time', scenario: 'fresh', taps: INTRO_TAPS },
  {
    name: 'onboarding-4-screen-time-android',
    scenario: 'fresh',
    async open(page) {
      await changeDevice(page, ({ adapters }) => {
        const steps = [
          { id: 'usageAccess', isGranted: true },
          { id: 'overlay', isGranted: false },
        ];
        adapters.screenTime.getAccessStatus = async () => ({ isGranted: false, steps });
      });
      await pressControl(page, ...INTRO_TAPS);
    },
  },
  { name: 'onboarding-5-health', scenario: 'fresh', taps: [...INTRO_TAPS, 'Skip for now'] },
  { name: 'onboarding-6-goals', scenario: 'fresh', taps: GOALS_TAPS },
  {
    name: 'onboarding-6-goals-invalid',
    scenario: 'fresh',
    taps: GOALS_TAPS,
    async open(page) {
      await fillField(page, 'Daily step goal', 'many');
      await fillField(page, 'Daily unlock target', '2');
      await pressControl(page, 'Continue');
    },
  },
  { name: 'picker-empty', scenario: 'fresh', taps: PICKER_TAPS },
  { name: 'picker-selected', scenario: 'free', taps: ['2 apps locked'] },
  { name: 'picker-list', scenario: 'free', taps: ['2 apps locked', 'Change selection'] },
  {
    name: 'picker-list-no-match',
    scenario: 'free',
    taps: ['2 apps locked', 'Change selection'],
    open: (page) => fillField(page, 'Search apps', 'xyz'),
  },
  {
    name: 'picker-conflict',
    scenario: 'pro',
    taps: ['2 apps locked', 'Change selection', 'Longform', 'Done', 'Save'],
  },
  { name: 'home-free', scenario: 'free' },
  { name: 'home-pro', scenario: 'pro' },
  { name: 'home-denied', scenario: 'denied' },
  { name: 'home-lapsed', scenario: 'lapsed' },
  { name: 'home-nothing-locked', scenario: 'fresh', taps: [...PICKER_TAPS, 'Skip for now'] },
  {
    name: 'home-six-digit-balance',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, depositCredits, 123_446);
      // The app's result cache does not see a write on another connection.
      await page.reload();
      await waitForText(page, '123,456');
    },
  },
  {
    name: 'home-interrupted',
    scenario: 'free',
    open: (page) =>
      changeDevice(page, ({ state, adapters }) => {
        state.screenTime.interruptedAt = adapters.clock.getNowMs() - 3_600_000;
      }),
  },
  {
    name: 'home-unlocked',
    scenario: 'pro',
    taps: ['Unlock', '30 min', 'Confirm'],
    async open(page) {
      await waitForText(page, 'Unlocked until');
      await advanceMinutes(page, 11.3);
    },
  },
  { name: 'home-lock-dialog', scenario: 'free', taps: ['Unlock', 'Confirm', 'Lock now'] },
  { name: 'unlock', scenario: 'free', taps: ['Unlock'] },
  { name: 'unlock-shortfall', scenario: 'free', taps: ['Unlock', '30 min'] },
  { name: 'unlock-add-time', scenario: 'free', taps: ['Unlock', 'Confirm', 'Add time'] },
  {
    name: 'unlock-long-names',
    scenario: 'free',
    taps: ['2 apps locked', 'Change selection', 'The International', 'Done', 'Save', 'Unlock'],
  },
  {
    name: 'unlock-failed',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, ({ adapters }) => {
        adapters.screenTime.scheduleEnd = () => Promise.reject(new Error('Scripted failure'));
      });
      await pressControl(page, 'Unlock', 'Confirm');
    },
  },
  { name: 'activity-pro', scenario: 'pro', taps: ['See all'] },
  { name: 'activity-free', scenario: 'free', taps: ['See all'] },
];
