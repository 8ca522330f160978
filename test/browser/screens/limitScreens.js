const {
  advanceMinutes,
  changeDevice,
  fillField,
  pressControl,
  waitForText,
} = require('../support/actions');

// Every scenario starts on a Sunday at 18:15. By then the `limits` user has unlocked 35 minutes.
const MINUTES_TO_NIGHT = 5 * 60 + 15;
const MINUTES_TO_WINDOW = 15 * 60;
const REQUEST_TAPS = ['Limits', 'Request changes', 'Request changes'];

/** Buys each preset in turn, and lets its minutes pass. */
async function completeUnlocks(page, ...durationsMin) {
  for (const minutes of durationsMin) {
    await pressControl(page, 'Unlock', `${minutes} min`, 'Confirm');
    await waitForText(page, 'Unlocked until');
    await advanceMinutes(page, minutes + 1);
    await waitForText(page, 'Your Credits');
  }
}

async function openAtNight(page, ...taps) {
  await advanceMinutes(page, MINUTES_TO_NIGHT);
  await pressControl(page, ...taps);
}

async function openAfterUnlocks(page, durationsMin, ...taps) {
  await completeUnlocks(page, ...durationsMin);
  await pressControl(page, ...taps);
}

module.exports = [
  { name: 'limits-home', scenario: 'limits' },
  { name: 'limits-home-night', scenario: 'limits', open: openAtNight },
  { name: 'limits-home-offer', scenario: 'free', open: (page) => completeUnlocks(page, 5) },
  {
    name: 'limits-unlock',
    scenario: 'limits',
    taps: ['Unlock'],
  },
  {
    name: 'limits-unlock-reached',
    scenario: 'limits',
    open: (page) => openAfterUnlocks(page, [25], 'Daily limit reached'),
  },
  {
    name: 'limits-unlock-night',
    scenario: 'limits',
    open: (page) => openAtNight(page, 'Quiet hours'),
  },
  {
    name: 'limits-unlock-urgent',
    scenario: 'limits',
    async open(page) {
      await openAtNight(page, 'Quiet hours', 'Something urgent');
      await waitForText(page, 'Give it a moment');
      await changeDevice(page, ({ adapters }) => adapters.clock.advance(10_000));
    },
  },
  {
    name: 'limits-unlock-urgent-ready',
    scenario: 'limits',
    async open(page) {
      await openAtNight(page, 'Quiet hours', 'Something urgent');
      await advanceMinutes(page, 1);
      await waitForText(page, 'Is it still urgent?');
    },
  },
  {
    name: 'unlock-voided',
    scenario: 'free',
    taps: ['Unlock'],
    open: (page) => changeDevice(page, ({ adapters }) => adapters.screenTime.voidSelections()),
  },
  { name: 'limits-off', scenario: 'free', taps: ['Limits'] },
  {
    name: 'limits-on',
    scenario: 'limits',
    taps: ['Limits', 'Add quiet hours', 'Save quiet hours'],
    open: (page) => waitForText(page, 'Quiet hours saved'),
  },
  { name: 'limits-daily', scenario: 'limits', taps: ['Limits', 'Change daily limit'] },
  { name: 'limits-period', scenario: 'limits', taps: ['Limits', 'Night'] },
  {
    name: 'limits-period-invalid',
    scenario: 'free',
    taps: ['Limits', 'Add quiet hours'],
    async open(page) {
      await fillField(page, 'Name', '');
      await pressControl(page, 'Save quiet hours');
    },
  },
  { name: 'limits-commitment-intro', scenario: 'free', taps: ['Limits', 'Commitment'] },
  {
    name: 'limits-commitment-undo',
    scenario: 'free',
    taps: ['Limits', 'Commitment', 'Turn on Commitment'],
  },
  {
    name: 'limits-commitment-held',
    scenario: 'limits',
    taps: ['2 apps locked', 'Change selection', 'Clips', 'Done', 'Save'],
  },
  { name: 'limits-commitment-waiting', scenario: 'limits', taps: REQUEST_TAPS },
  {
    name: 'limits-home-window',
    scenario: 'limits',
    taps: ['Dismiss', ...REQUEST_TAPS],
    async open(page) {
      await waitForText(page, 'Withdraw request');
      await pressControl(page, 'Back');
      await advanceMinutes(page, MINUTES_TO_WINDOW);
      await waitForText(page, 'You can make changes now');
    },
  },
  {
    name: 'limits-commitment-open',
    scenario: 'limits',
    taps: REQUEST_TAPS,
    async open(page) {
      await waitForText(page, 'Withdraw request');
      await advanceMinutes(page, MINUTES_TO_WINDOW);
    },
  },
];
