import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { encodeSelection } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
let iphone;

function leaveShield(appLabel) {
  iphone.system.showShield(appLabel);
  iphone.system.pressShieldButton('primary');
}

describe.each([
  ['by its category', { categories: ['Productivity'] }],
  ['by name', { apps: ['Fairtime', 'Notes'] }],
])('a selection that covers Fairtime %s', (_, selection) => {
  const token = encodeSelection(selection);

  beforeEach(() => {
    iphone = createSimulatedIphone(START_MS);
    iphone.system.categoryByApp = { Fairtime: 'Productivity', Notes: 'Productivity' };
    return iphone.screenTime.shield(token);
  });

  test('shows a shield that offers to unlock Fairtime', () => {
    expect(iphone.system.showShield('Fairtime').primaryButtonLabel).toBe('Unlock Fairtime');
  });

  test('names the way out through the system settings', () => {
    expect(iphone.system.showShield('Fairtime').subtitle).toContain('Always Allowed');
  });

  test("opens only Fairtime on that shield's button", () => {
    leaveShield('Fairtime');
    expect(['Fairtime', 'Notes'].filter(iphone.isShielded)).toEqual(['Notes']);
  });

  test("opens nothing on another app's shield", () => {
    leaveShield('Notes');
    expect(['Fairtime', 'Notes'].filter(iphone.isShielded)).toEqual(['Fairtime', 'Notes']);
  });

  test('leaves Fairtime open after the next unlock ends', async () => {
    leaveShield('Fairtime');
    await iphone.screenTime.scheduleEnd(START_MS + 5 * MINUTE_MS, token);
    await iphone.screenTime.unshield();
    iphone.advanceMinutes(5);
    expect(['Fairtime', 'Notes'].filter(iphone.isShielded)).toEqual(['Notes']);
  });
});
