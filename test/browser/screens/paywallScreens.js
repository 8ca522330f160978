const { changeDevice, pressControl, waitForText } = require('../support/actions');

const PAYWALL_TAPS = ['Settings', 'Get Fairtime Pro'];

function setBillingOutcome(page, outcome) {
  return changeDevice(page, ({ state }, value) => (state.billing.outcome = value), outcome);
}

module.exports = [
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
