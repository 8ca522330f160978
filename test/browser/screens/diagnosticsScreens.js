const { changeDevice, pressControl, waitForText } = require('../support/actions');

module.exports = [
  { name: 'diagnostics', scenario: 'pro', taps: ['Settings', 'Diagnostics'] },
  {
    name: 'diagnostics-failing',
    scenario: 'pro',
    async open(page) {
      await changeDevice(page, ({ state }) => {
        state.health.failsReads = true;
        state.screenTime.failsShield = true;
      });
      await pressControl(page, 'Settings', 'Diagnostics');
      await waitForText(page, 'Locking isn’t working');
    },
  },
  {
    name: 'home-clock-set-back',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, ({ adapters: { clock } }) =>
        clock.setWallTime(clock.getNowMs() - 5 * 86_400_000),
      );
      await waitForText(page, 'This date can’t earn yet');
    },
  },
];
