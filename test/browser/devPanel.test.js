const { pressControl, waitForText } = require('./support/actions');
const { setUpPhoneTests } = require('./support/phoneTests');

// In a window this wide the panel is always open, beside the app.
const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

const testOnPhone = setUpPhoneTests();

const openOnDesktop = (scenario) => (preview) =>
  preview.openScenario(scenario, { viewport: DESKTOP_VIEWPORT });

const findPanel = (page) => page.locator('#dev-panel');
const expandSection = (page, title) => findPanel(page).getByText(title, { exact: true }).click();
const clickButton = (page, name) => findPanel(page).getByRole('button', { name }).click();

testOnPhone('the panel lets time pass into quiet hours', openOnDesktop('limits'), async (page) => {
  await findPanel(page).getByLabel('Time of day').fill('00:10');
  await clickButton(page, 'Let time pass until');
  await waitForText(page, 'Quiet until 7:00 AM');
});

testOnPhone('the warning in the panel opens the sheet', openOnDesktop('free'), async (page) => {
  await pressControl(page, 'Unlock', 'Confirm', 'Turn on notifications');
  await expandSection(page, 'Scheduled notifications');
  await clickButton(page, 'One minute left');
  await waitForText(page, 'Locks again at');
});

testOnPhone('the panel uninstalls the locked apps', openOnDesktop('free'), async (page) => {
  await expandSection(page, 'Lock faults');
  await clickButton(page, 'Uninstall locked apps');
  await waitForText(page, 'Your locked apps are uninstalled');
});
