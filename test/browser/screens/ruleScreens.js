const { changeDevice, fillField, pressControl, waitForText } = require('../support/actions');

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

async function fillMetRule(page) {
  await pressControl(page, 'Add rule', 'Steps');
  await fillField(page, 'Amount to reach', '5000');
  await waitForText(page, 'already reached this');
}

module.exports = [
  {
    name: 'rules-deferred-and-paid',
    scenario: 'pro',
    tab: 'Rules',
    async open(page) {
      await fillMetRule(page);
      await pressControl(page, 'Save rule');
      await changeDevice(page, ({ adapters: { healthSource, clock } }) => {
        const date = new Date(clock.getNowMs()).toLocaleDateString('sv');
        healthSource.addSample({ kind: 'steps', date, value: 2000 });
      });
      await waitForText(page, 'Paid today');
    },
  },
  {
    name: 'rules-deletion-commitment',
    scenario: 'limits',
    tab: 'Rules',
    taps: ['Read 30 min', 'Delete rule'],
  },
  { name: 'rule-form-deferred', scenario: 'pro', tab: 'Rules', open: fillMetRule },
  { name: 'rule-form-paused', scenario: 'lapsed', tab: 'Rules', taps: ['Walk 8,000'] },
  { name: 'rule-form-needs-pro', scenario: 'free', tab: 'Rules', taps: ['Read 30 min'] },
  {
    name: 'rule-form-no-weekday',
    scenario: 'free',
    tab: 'Rules',
    taps: ['Add rule', ...WEEKDAY_NAMES, 'Save rule'],
  },
];
