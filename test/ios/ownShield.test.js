import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { encodeSelection } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
const token = encodeSelection({ categories: ['Productivity'] });
let iphone;

const readOwnShield = () => iphone.system.userDefaults.get('ownShieldConfiguration');

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
  iphone.system.categoryByApp = { Fairtime: 'Productivity' };
});

test.each([
  ['shield', () => iphone.screenTime.shield(token)],
  ['scheduleEnd', () => iphone.screenTime.scheduleEnd(START_MS + 5 * MINUTE_MS, token)],
])("%s stores the instructions on Fairtime's own shield", async (_, applyLock) => {
  await applyLock();
  expect(readOwnShield().subtitle).toContain('Always Allowed');
});

test("Fairtime's own shield does not offer to spend Credits", async () => {
  await iphone.screenTime.shield(token);
  await iphone.screenTime.updateShieldText({ message: 'Balance', canNotify: true });
  expect(readOwnShield()).not.toHaveProperty('secondaryButtonLabel');
});

test('the same selection does not lock Fairtime again after access is turned off and on', async () => {
  await iphone.screenTime.shield(token);
  expect(iphone.isShielded('Fairtime')).toBe(true);
  iphone.revokeAccess();
  await iphone.screenTime.requestAccess();
  await iphone.screenTime.shield(token);
  expect(iphone.isShielded('Fairtime')).toBe(false);
});
