const { readdirSync } = require('node:fs');

const { openTab, pressControl, waitForIdleDatabase } = require('../support/actions');

/** Every screen and state. Each is reached from its `scenario` by `tab`, then `taps`, then `open`. */
const SCREENS = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('Screens.js'))
  .flatMap((fileName) => require(`./${fileName}`));

async function openScreen(preview, { scenario, tab, taps = [], open }, contextOptions) {
  const phone = await preview.openScenario(scenario, contextOptions);
  const { page } = phone;
  await waitForIdleDatabase(page);
  if (tab) await openTab(page, tab);
  await pressControl(page, ...taps);
  await open?.(page);
  await page.addStyleTag({ content: '#dev-panel { display: none }' });
  await waitForIdleDatabase(page);
  return phone;
}

module.exports = { openScreen, SCREENS };
