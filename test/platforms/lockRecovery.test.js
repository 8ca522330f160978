import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { deleteAllData, suspendLock } from '../../src/services/system/serviceContext';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { enableLimits, enableStrictMode } from '../support/limits';
import { buyUnlock, relaunchApp } from '../support/userActions';

const START_MS = Date.parse('2027-01-10T22:00:00-05:00');

describe.each(PLATFORMS)('on %s', (platform) => {
  let user;
  let context;

  beforeEach(async () => {
    user = await createSimulatedUser(platform, START_MS);
    ({ context } = user);
  });

  const isLocked = (appLabel = 'Clips') => user.phone.isShielded(appLabel);

  test('a launch after "Unlock my apps" locks them again', async () => {
    await suspendLock(context.adapters);
    await relaunchApp(context);
    expect(isLocked()).toBe(true);
  });

  test('a launch with an empty database removes the shield', async () => {
    await context.databaseFile.remove();
    await relaunchApp(context);
    expect(isLocked()).toBe(false);
  });

  test('after a deletion during an unlock, no schedule or background run locks', async () => {
    await buyUnlock(context, 5);
    await deleteAllData(context);
    await user.advanceTo(START_MS + 10 * MINUTE_MS);
    await runBackgroundRefresh(context.adapters);
    expect(isLocked()).toBe(false);
  });

  describe('under strict mode', () => {
    beforeEach(async () => {
      await enableLimits(context);
      await enableStrictMode(context);
    });

    test('an added app is locked', async () => {
      await saveBlockSet(context, user.createToken('Clips', 'Feed', 'Books'));
      expect(isLocked('Books')).toBe(true);
    });

    test('an app cannot be removed', async () => {
      await expect(saveBlockSet(context, user.createToken('Clips'))).rejects.toMatchObject({
        code: 'STRICT_MODE',
      });
    });

    test('a clock change after a reboot and an open does not end quiet hours', async () => {
      await user.advanceTo(START_MS + 1.5 * HOUR_MS);
      user.reboot();
      user.showFairtime();
      await relaunchApp(context);
      user.setWallTime(START_MS + 12 * HOUR_MS);
      await expect(buyUnlock(await relaunchApp(context), 5)).rejects.toMatchObject({
        code: 'BLOCKED_PERIOD',
      });
    });
  });
});
