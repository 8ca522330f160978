import { readFileSync } from 'node:fs';

import { INSTALLED_APPS } from '../../dev/fakes/installedApps';
import { createToken } from '../../dev/fakes/fakeScreenTime';
import { MINUTE_MS } from '../../src/domain/dates';
import { AppError } from '../../src/domain/errors';
import { listUnlockTotals } from '../../src/models/unlockUsageModel';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { createSqlJsDatabaseFile } from '../support/sqlJsDatabaseFile';
import { queryBalance } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { advanceMinutes, buyUnlock, relaunchApp, restartProcess } from '../support/userActions';
import { createFreeUser } from '../support/users';

let context;
let state;

const isLocked = () => context.screenTime.isShielded('Clips');
const loadLockState = async () => (await loadSnapshot(context)).lockState;

describe('with Clips and Feed locked', () => {
  beforeEach(async () => {
    ({ context, state } = await createFreeUser());
  });

  const uninstallApps = () => ['Clips', 'Feed'].forEach(context.screenTime.uninstallApp);

  describe.each([
    ['the apps are uninstalled', uninstallApps, 'appsUninstalled'],
    ['the selection is voided', () => context.screenTime.voidSelections(), 'selectionVoided'],
    ['access is revoked', () => context.screenTime.setAccess(false), 'noAccess'],
  ])('after %s', (_, changeDevice, expectedStatus) => {
    beforeEach(() => changeDevice());

    test(`an open reports ${expectedStatus}`, async () => {
      await handleAppOpen(context);
      expect((await loadLockState()).status).toBe(expectedStatus);
    });

    test('no time is sold, even before the next open', async () => {
      await expect(buyUnlock(context, 5)).rejects.toThrow('refused');
      expect(queryBalance(context)).toBe(10);
    });
  });

  test('a voided selection that a full disk cannot record is not shown as locked', async () => {
    context.screenTime.voidSelections();
    jest
      .spyOn(context.database, 'write')
      .mockRejectedValue(new AppError('WRITE_FAILED', 'Disk full'));
    await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect((await loadLockState()).status).toBe('shieldFailed');
  });

  test('no time is sold while the shield fails', async () => {
    state.screenTime.failsShield = true;
    await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
  });

  test('a successful cancellation clears an earlier failure of the shield', async () => {
    await buyUnlock(context, 5);
    jest.spyOn(context.screenTime, 'scheduleEnd').mockRejectedValueOnce(new Error('Failed'));
    await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    await cancelUnlock(context);
    expect((await loadLockState()).status).toBe('enforced');
  });

  test('an uninstalled app is not counted', async () => {
    context.screenTime.uninstallApp('Feed');
    await handleAppOpen(context);
    expect(await loadLockState()).toMatchObject({ status: 'enforced', counts: { appCount: 1 } });
  });

  test('a reinstalled app is counted again', async () => {
    uninstallApps();
    await handleAppOpen(context);
    state.screenTime.installedApps = INSTALLED_APPS;
    await handleAppOpen(context);
    expect(await loadLockState()).toMatchObject({ status: 'enforced', counts: { appCount: 2 } });
  });

  test('a voided token cannot be saved', async () => {
    context.screenTime.voidSelections();
    await expect(saveBlockSet(context, createToken('Clips', 'Feed'))).rejects.toMatchObject({
      code: 'SELECTION_VOIDED',
    });
  });

  test('the background task restores a missed relock', async () => {
    await buyUnlock(context, 5);
    state.screenTime.schedule = null;
    advanceMinutes(context, 5);
    await runBackgroundRefresh({ ...context.adapters });
    expect(isLocked()).toBe(true);
  });

  test('an interruption that the background task finds reaches the next launch', async () => {
    state.screenTime.interruptedAt = 1234;
    await runBackgroundRefresh({ ...context.adapters });
    const { blockSet } = await loadSnapshot(await restartProcess(context));
    expect(blockSet.interruptedAt).toBe(1234);
  });

  test('the enforcement status follows a purchase', async () => {
    await buyUnlock(context, 5);
    const { session, deviceStatus } = await loadSnapshot(context);
    expect(deviceStatus.enforcement.scheduledEndAt).toBe(session.endAt);
  });

  test('a zero-length database leaves no shield', async () => {
    const databaseFile = await createSqlJsDatabaseFile(new Uint8Array());
    await relaunchApp({ adapters: { ...context.adapters, databaseFile } });
    expect(isLocked()).toBe(false);
  });
});

describe('a version 1 database 5 minutes before the end of an unlock', () => {
  let session;

  beforeEach(async () => {
    const databaseBytes = readFileSync(require.resolve('../fixtures/version1.sqlite'));
    const device = await createTestDevice({ databaseBytes });
    const { databaseFile, clock, screenTime } = device.adapters;
    [session] = databaseFile.query("SELECT * FROM unlockSession WHERE state = 'active'");
    state = device.state;
    clock.setWallTime(session.endAt - 5 * MINUTE_MS);
    state.clock.uptimeOffsetMs = session.endUptimeMs - 5 * MINUTE_MS;
    state.notifier.scheduledById.unlockEnded = { id: 'unlockEnded', at: session.endAt };
    screenTime.setAccess(true);
    context = await openServiceContext(device.adapters);
    await handleAppOpen(context);
    await setNotificationsOn(context, true);
  });

  test('keeps the end of the unlock', () => {
    expect(isLocked()).toBe(false);
    expect(state.screenTime.schedule.endAt).toBe(session.endAt);
  });

  test('replaces the notification with one that opens the Unlock sheet', async () => {
    await syncSystemState(context);
    expect(state.notifier.scheduledById.unlockEnded).toMatchObject({
      at: session.endAt,
      url: 'fairtime://unlock',
    });
  });

  test('counts the minutes bought and one unlock per session', async () => {
    const ranges = [{ fromDate: '2000-01-01', toDate: '2100-01-01' }];
    expect(
      await context.database.read((connection) => listUnlockTotals(connection, ranges)),
    ).toEqual(
      context.databaseFile.query(
        'SELECT sum(minutes) AS minutes, count(*) AS unlockCount FROM unlockSession',
      ),
    );
  });
});

test('the migration marks the extensions and refunds of version 1', async () => {
  const databaseBytes = readFileSync(require.resolve('../fixtures/version1.sqlite'));
  const { adapters } = await createTestDevice({ databaseBytes });
  const startAt = new Date(2030, 0, 1, 12).getTime();
  adapters.databaseFile.query(`
    INSERT INTO unlockSession VALUES ('extended', ${startAt}, 0, 0, 0, 15, 15, 0, 0, 'ended');
    INSERT INTO ledgerEntry (at, date, type, amount, minutes) VALUES
      (${startAt}, '2030-01-01', 'preload', 100, 0),
      (${startAt + 20}, '2030-01-01', 'spend', -10, 10),
      (${startAt + 1000}, '2030-01-01', 'spend', -30, 30),
      (${startAt + 1000}, '2030-01-01', 'refundExpired', 30, -30),
      (${startAt + 2000}, '2030-01-01', 'spend', -5, 5);
  `);
  const { database } = await openServiceContext(adapters);
  const ranges = [{ fromDate: '2030-01-01', toDate: '2030-01-01' }];
  expect(await database.read((connection) => listUnlockTotals(connection, ranges))).toEqual([
    { minutes: 15, unlockCount: 1 },
  ]);
});
