const {
  advanceMinutes,
  changeDevice,
  openTab,
  pressControl,
  waitForText,
} = require('../support/actions');

const PAYWALL_TAPS = ['Settings', 'Get Fairtime Pro'];
const MINUTES_PER_YEAR = 365 * 24 * 60;

function setBillingOutcome(page, outcome) {
  return changeDevice(page, ({ state }, value) => (state.billing.outcome = value), outcome);
}

async function expireWhileOffline(page) {
  await setBillingOutcome(page, 'unavailable');
  await advanceMinutes(page, MINUTES_PER_YEAR);
  await waitForText(page, 'Couldn’t confirm your renewal');
}

module.exports = [
  {
    name: 'paywall-estimate',
    scenario: 'lapsed',
    tab: 'Earn',
    taps: ['Steps', 'Turn on'],
    open: (page) => waitForText(page, 'would have earned'),
  },
  { name: 'home-renewal-unconfirmed', scenario: 'pro', open: expireWhileOffline },
  {
    name: 'paywall-renewal-unconfirmed',
    scenario: 'pro',
    async open(page) {
      await expireWhileOffline(page);
      await openTab(page, 'Earn');
      await pressControl(page, 'Earn from what you already do');
    },
  },
  { name: 'paywall', scenario: 'free', taps: PAYWALL_TAPS },
  { name: 'paywall-nothing-to-restore', scenario: 'free', taps: [...PAYWALL_TAPS, 'Restore'] },
  {
    name: 'paywall-cancelled',
    scenario: 'free',
    async open(page) {
      await setBillingOutcome(page, 'cancelled');
      await pressControl(page, ...PAYWALL_TAPS, 'Subscribe for');
    },
  },
  {
    name: 'paywall-unavailable',
    scenario: 'free',
    async open(page) {
      await setBillingOutcome(page, 'unavailable');
      await pressControl(page, ...PAYWALL_TAPS);
      await waitForText(page, 'Store unavailable');
    },
  },
];
