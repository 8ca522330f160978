const { openTab, tap, waitForIdleDatabase } = require('../support/actions');
const earnScreens = require('./earnScreens');
const lockScreens = require('./lockScreens');
const reviewScreens = require('./reviewScreens');

/** Every screen and state. Each is reached from its `scenario` by `tab`, then `taps`, then `open`. */
const SCREENS = [...lockScreens, ...earnScreens, ...reviewScreens];

async function openScreen(preview, { scenario, tab, taps = [], open }, contextOptions) {
  const phone = await preview.openScenario(scenario, contextOptions);
  const { page } = phone;
  await waitForIdleDatabase(page);
  if (tab) await openTab(page, tab);
  await tap(page, ...taps);
  await open?.(page);
  await page.addStyleTag({ content: '#dev-panel { display: none }' });
  await waitForIdleDatabase(page);
  return phone;
}

module.exports = { openScreen, SCREENS };
