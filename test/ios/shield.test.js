import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken, encodeSelection, listNames } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
const MESSAGE = 'You have 84 Credits.';
const token = createToken('Clips');
let iphone;
let screenTime;

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
  screenTime = iphone.screenTime;
});

describe('shielding', () => {
  test('accepts 50 apps', async () => {
    await screenTime.shield(createToken(...listNames('App', 50)));
    expect(iphone.isShielded('App49')).toBe(true);
  });

  test('refuses 51 apps and keeps the current shield', async () => {
    await screenTime.shield(token);
    const largeToken = createToken(...listNames('App', 51));
    await expect(screenTime.shield(largeToken)).rejects.toThrow('tooManyApps');
    expect(iphone.isShielded('Clips')).toBe(true);
  });

  test('refuses to schedule 51 apps', async () => {
    const largeToken = createToken(...listNames('App', 51));
    const result = screenTime.scheduleEnd(START_MS + 5 * MINUTE_MS, largeToken);
    await expect(result).rejects.toThrow('tooManyApps');
  });

  test('rejects when iOS does not apply the shield', async () => {
    iphone.system.isShieldChangeIgnored = true;
    await expect(screenTime.shield(token)).rejects.toThrow('isShieldActive is false');
  });

  test('rejects when iOS does not lift the shield', async () => {
    await screenTime.shield(token);
    iphone.system.isShieldChangeIgnored = true;
    await expect(screenTime.unshield()).rejects.toThrow('isShieldActive is true');
  });

  test('counts categories and websites', async () => {
    const mixedToken = encodeSelection({ categories: ['Social'], webDomains: ['a', 'b'] });
    expect(await screenTime.getSelectionSummary(mixedToken)).toEqual({
      appCount: 0,
      categoryCount: 1,
      webDomainCount: 2,
      appLabels: [],
    });
  });
});

describe('the shield screen', () => {
  async function readShield(canNotify) {
    await screenTime.updateShieldText({ message: MESSAGE, canNotify });
    return {
      configuration: iphone.system.userDefaults.get('shieldConfiguration'),
      actions: iphone.system.userDefaults.get('shieldActions'),
    };
  }

  test('names the app and shows the balance', async () => {
    const { configuration } = await readShield(true);
    expect(configuration).toMatchObject({
      title: '{applicationOrDomainDisplayName} is locked',
      subtitle: MESSAGE,
    });
  });

  test('is navy with a mint button', async () => {
    const { configuration } = await readShield(true);
    expect(configuration).toMatchObject({
      backgroundColor: { red: 20, green: 36, blue: 59 },
      primaryButtonBackgroundColor: { red: 119, green: 243, blue: 187 },
    });
  });

  test('leaves the app on the primary button', async () => {
    const { configuration, actions } = await readShield(true);
    expect(configuration.primaryButtonLabel).toBe('Not now');
    expect(actions.primary).toEqual({ behavior: 'close' });
  });

  test('posts a notification for the Unlock sheet on the secondary button', async () => {
    const { configuration, actions } = await readShield(true);
    expect(configuration.secondaryButtonLabel).toBe('Spend Credits');
    expect(actions.secondary.actions).toMatchObject([
      { type: 'sendNotification', payload: { userInfo: { url: 'fairtime://unlock' } } },
    ]);
  });

  test('makes the notification time-sensitive', async () => {
    const { actions } = await readShield(true);
    expect(actions.secondary.actions[0].payload.interruptionLevel).toBe('timeSensitive');
  });

  test('replaces the secondary button with a hint without notification permission', async () => {
    const { configuration } = await readShield(false);
    expect(configuration).not.toHaveProperty('secondaryButtonLabel');
    expect(configuration.subtitle).toBe('You have 84 Credits. Open Fairtime to unlock.');
  });
});

describe('consumeInterruption', () => {
  test('reports revoked access once', async () => {
    await screenTime.shield(token);
    iphone.advanceMinutes(10);
    iphone.revokeAccess();
    expect(await screenTime.consumeInterruption()).toBe(START_MS);
    expect(await screenTime.consumeInterruption()).toBeNull();
  });

  test('reports an interruption after the shield is restored', async () => {
    await screenTime.shield(token);
    iphone.advanceMinutes(10);
    iphone.revokeAccess();
    await screenTime.requestAccess();
    await screenTime.shield(token);
    expect(await screenTime.consumeInterruption()).toBe(START_MS);
  });

  test('reports nothing during an unlock', async () => {
    await screenTime.shield(token);
    await screenTime.scheduleEnd(START_MS + 5 * MINUTE_MS, token);
    await screenTime.unshield();
    expect(await screenTime.consumeInterruption()).toBeNull();
  });

  test('reports nothing after clearAll', async () => {
    await screenTime.shield(token);
    await screenTime.clearAll();
    expect(await screenTime.consumeInterruption()).toBeNull();
  });
});

describe('clearAll', () => {
  beforeEach(async () => {
    await screenTime.shield(token);
    await screenTime.scheduleEnd(START_MS + 5 * MINUTE_MS, token);
    await screenTime.trackUsage([{ sourceId: 'reading', token: createToken('Books') }]);
  });

  test('stops every monitor', async () => {
    await screenTime.clearAll();
    expect(iphone.system.center.listNames()).toEqual([]);
  });

  test('erases the storage without access', async () => {
    iphone.revokeAccess();
    await screenTime.clearAll();
    expect(iphone.system.userDefaults.size).toBe(0);
  });
});
