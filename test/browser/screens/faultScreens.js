const { changeDevice, fillField, pressControl, waitForText } = require('../support/actions');

const INTRO_TAPS = ['Continue', 'Continue', 'Continue'];

function setSystemState(page, changes) {
  return changeDevice(
    page,
    ({ state }, values) => Object.assign(state.screenTime, values),
    changes,
  );
}

function createNoticeScreen(name, changes, expectedText) {
  async function open(page) {
    await setSystemState(page, changes);
    await waitForText(page, expectedText);
  }
  return { name, scenario: 'free', open };
}

async function toggleApps(page, ...appLabels) {
  await pressControl(page, 'Settings', 'Locked apps', 'Change selection');
  for (const appLabel of appLabels) {
    await fillField(page, 'Search apps', appLabel);
    await pressControl(page, appLabel);
  }
  await pressControl(page, 'Done');
}

/** A deletion is the preview's only way to open the database again without a reload. */
async function openErrorPage(page) {
  await changeDevice(page, ({ adapters }) => {
    adapters.databaseFile.open = () => Promise.reject(new Error('file is not a database'));
  });
  await pressControl(page, 'Settings', 'Delete all data', 'Delete everything');
  await waitForText(page, 'Fairtime couldn’t open');
}

module.exports = [
  createNoticeScreen('fault-shield', { failsShield: true }, 'may be out of date'),
  createNoticeScreen('fault-uninstalled', { installedApps: [] }, 'are uninstalled'),
  createNoticeScreen('fault-cover', { coverFailure: 'backgroundStart' }, 'kept a locked app open'),
  createNoticeScreen(
    'fault-battery',
    { interruptedAt: Date.UTC(2027, 0, 10, 8), isBatteryOptimized: true },
    'Locking had stopped',
  ),
  {
    name: 'fault-voided',
    scenario: 'free',
    async open(page) {
      await changeDevice(page, ({ adapters }) => adapters.screenTime.voidSelections());
      await waitForText(page, 'Choose your apps again');
    },
  },
  {
    name: 'fault-battery-settings',
    scenario: 'free',
    async open(page) {
      await setSystemState(page, { isBatteryOptimized: true });
      await pressControl(page, 'Settings');
      await page.getByText('Battery optimisation').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'fault-access-passcode',
    scenario: 'fresh',
    taps: INTRO_TAPS,
    async open(page) {
      await setSystemState(page, { accessErrorCode: 'PASSCODE_REQUIRED' });
      await pressControl(page, 'Allow screen-time access');
      await waitForText(page, 'needs a passcode');
    },
  },
  {
    name: 'fault-picker-emptied',
    scenario: 'free',
    async open(page) {
      await toggleApps(page, 'Clips', 'Feed');
      await waitForText(page, 'Still locked');
    },
  },
  {
    name: 'fault-picker-earning-app',
    scenario: 'pro',
    async open(page) {
      await toggleApps(page, 'Books');
      await pressControl(page, 'Save');
      await waitForText(page, 'Stop earning and lock');
    },
  },
  { name: 'fault-startup', scenario: 'free', open: openErrorPage },
  {
    name: 'fault-startup-unlocked',
    scenario: 'free',
    async open(page) {
      await openErrorPage(page);
      await pressControl(page, 'Retry', 'Unlock my apps');
      await waitForText(page, 'Your apps are unlocked');
    },
  },
  {
    name: 'fault-deletion-progress',
    scenario: 'free',
    taps: ['Settings', 'Delete all data'],
    async open(page) {
      await changeDevice(page, ({ adapters }) => {
        adapters.screenTime.clearAll = () => new Promise(() => {});
      });
      await pressControl(page, 'Delete everything');
    },
  },
  { name: 'settings-delete-commitment', scenario: 'limits', taps: ['Settings', 'Delete all data'] },
  { name: 'home-notification-offer', scenario: 'free', taps: ['Unlock', 'Confirm'] },
];
