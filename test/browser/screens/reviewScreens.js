const { changeDevice, fillField, pressControl, waitForText } = require('../support/actions');

module.exports = [
  { name: 'rules-empty', scenario: 'free', tab: 'Rules' },
  { name: 'rules-pro', scenario: 'pro', tab: 'Rules' },
  { name: 'rules-lapsed', scenario: 'lapsed', tab: 'Rules' },
  { name: 'rules-undo', scenario: 'pro', tab: 'Rules', taps: ['Read 30 min', 'Delete rule'] },
  { name: 'rule-form-new', scenario: 'free', tab: 'Rules', taps: ['Add rule'] },
  { name: 'rule-form-edit', scenario: 'pro', tab: 'Rules', taps: ['Read 30 min'] },
  {
    name: 'rule-form-invalid',
    scenario: 'free',
    tab: 'Rules',
    taps: ['Add rule'],
    async open(page) {
      await fillField(page, 'Amount to reach', '7,5');
      await fillField(page, 'Reward', '500');
      await pressControl(page, 'Save rule');
    },
  },
  { name: 'settings-free', scenario: 'free', taps: ['Settings'] },
  { name: 'settings-pro', scenario: 'pro', taps: ['Settings'] },
  {
    name: 'settings-denied',
    scenario: 'denied',
    async open(page) {
      await changeDevice(page, ({ state }) => (state.notifier.grantsRequests = false));
      await pressControl(page, 'Settings', 'Notifications');
    },
  },
  { name: 'settings-goals', scenario: 'free', taps: ['Settings', 'Daily goals'] },
  { name: 'settings-rate', scenario: 'free', taps: ['Settings', 'Conversion rate'] },
  { name: 'settings-delete', scenario: 'free', taps: ['Settings', 'Delete all data'] },
  { name: 'privacy', scenario: 'free', taps: ['Settings', 'Privacy'] },
  {
    name: 'startup-error',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, async ({ adapters }) => {
        const connection = await adapters.databaseFile.open();
        await connection.execAsync('PRAGMA user_version = 99');
      });
      await page.reload();
      await waitForText(page, 'newer version');
    },
  },
];
