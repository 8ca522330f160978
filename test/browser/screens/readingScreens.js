const { changeDevice, pressControl, waitForText } = require('../support/actions');

/** Adds activity, then presses the dev panel's button, which a narrow window hides. */
async function earnInBackground(page) {
  await page.evaluate(() => {
    const { healthSource, screenTime } = window.fakeDevice.adapters;
    const date = Object.keys(window.fakeDevice.state.screenTime.minutesByDate).at(-1);
    healthSource.addSample({ kind: 'steps', date, value: 2500 });
    screenTime.addUsage('Lingo', date, 15);
  });
  await page.getByText('Run background refresh').dispatchEvent('click');
}

module.exports = [
  {
    name: 'home-while-away',
    scenario: 'pro',
    async open(page) {
      await earnInBackground(page);
      await waitForText(page, 'while away');
    },
  },
  {
    name: 'home-source-voided',
    scenario: 'pro',
    async open(page) {
      await changeDevice(page, ({ state: { screenTime } }) => {
        screenTime.voidedTokens = screenTime.trackedSelections.map(({ token }) => token);
      });
      await waitForText(page, 'Choose your Reading apps again');
    },
  },
  {
    name: 'settings-reminder',
    scenario: 'free',
    taps: ['Settings'],
    open: (page) => pressControl(page, 'Notifications', 'Evening reminder', 'Evening reminder'),
  },
];
