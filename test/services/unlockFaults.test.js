import { MINUTE_MS } from '../../src/domain/dates';
import { listUnlocks } from '../../src/models/unlockUsageModel';
import { getRemainingMs, getToday } from '../../src/services/system/clock';
import { loadStats } from '../../src/services/history/historyService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { maintainLock } from '../../src/services/unlock/shieldService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { instrumentAdapters, verifyEachStep } from '../support/faultInjection';
import {
  expectConsistentLedger,
  queryAmounts,
  queryBalance,
  querySessions,
} from '../support/storedData';
import {
  addCredits,
  advanceMinutes,
  buyUnlock,
  openAfterDays,
  relaunchApp,
} from '../support/userActions';
import { createFreeUser } from '../support/users';

const LOCKED = { balance: 50, remainingMinutes: 0, scheduledMinutes: 0, isLocked: true };
const UNLOCKED = { balance: 20, remainingMinutes: 30, scheduledMinutes: 30, isLocked: false };
const EXTENDED = { balance: 5, remainingMinutes: 45, scheduledMinutes: 45, isLocked: false };
const CANCELLED = { ...LOCKED, balance: 20 };

async function createLockedUser() {
  const user = await createFreeUser();
  await addCredits(user.context, 40);
  return user;
}

async function createUnlockedUser() {
  const user = await createLockedUser();
  await buyUnlock(user.context, 30);
  return user;
}

async function loadOutcome({ context, state }) {
  const { balance, session } = await loadSnapshot(context);
  const { schedule } = state.screenTime;
  return {
    balance,
    remainingMinutes: getRemainingMs(context.clock, session) / MINUTE_MS,
    scheduledMinutes: schedule ? (schedule.endAt - context.clock.getNowMs()) / MINUTE_MS : 0,
    isLocked: context.screenTime.isShielded('Clips'),
  };
}

function failMethod({ screenTime }, methodName) {
  return jest.spyOn(screenTime, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

describe.each([
  ['a purchase', createLockedUser, (context) => buyUnlock(context, 30), LOCKED, UNLOCKED],
  ['an extension', createUnlockedUser, (context) => buyUnlock(context, 15), UNLOCKED, EXTENDED],
  ['a cancellation', createUnlockedUser, cancelUnlock, UNLOCKED, CANCELLED],
])('%s', (_, createUser, operation, outcomeBefore, outcomeAfter) => {
  test('that fails at any step takes full effect or reports an error and takes none', () =>
    verifyEachStep({
      fault: 'failure',
      createUser,
      operation,
      async verify(user) {
        expect(await loadOutcome(user)).toEqual(user.error ? outcomeBefore : outcomeAfter);
        expectConsistentLedger(user.context);
      },
    }));

  test('that is killed at any step has taken full effect or none after the next open', () =>
    verifyEachStep({
      fault: 'kill',
      createUser,
      operation,
      async verify(user) {
        await relaunchApp(user.context);
        expect([outcomeBefore, outcomeAfter]).toContainEqual(await loadOutcome(user));
        expectConsistentLedger(user.context);
      },
    }));

  test('that is killed at any step locks the apps without another open', () =>
    verifyEachStep({
      fault: 'kill',
      createUser,
      operation,
      verify({ context }) {
        advanceMinutes(context, 45);
        expect(context.screenTime.isShielded('Clips')).toBe(true);
      },
    }));
});

describe('on a full disk, with the schedule lost', () => {
  async function maintainLockAfter(minutes) {
    const { context, state } = await createUnlockedUser();
    state.screenTime.schedule = null;
    advanceMinutes(context, minutes);
    const adapters = instrumentAdapters(context.adapters, (stepName) => {
      if (stepName === 'database.write') throw new Error('database or disk is full');
    });
    await Promise.allSettled([maintainLock(await openServiceContext(adapters))]);
    return loadOutcome({ context, state });
  }

  test('a running unlock gets its end again', async () => {
    expect(await maintainLockAfter(10)).toMatchObject({ scheduledMinutes: 20 });
  });

  test('an expired unlock is locked', async () => {
    expect(await maintainLockAfter(30)).toMatchObject({ isLocked: true });
  });
});

describe('a failing system call', () => {
  test('scheduleEnd rejects the purchase before any charge', async () => {
    const { context } = await createLockedUser();
    failMethod(context, 'scheduleEnd');
    await expect(buyUnlock(context, 30)).rejects.toMatchObject({ code: 'UNLOCK_FAILED' });
    expect(queryAmounts(context, "type != 'earn'")).toEqual([]);
  });

  test('unshield cancels and refunds the session', async () => {
    const { context } = await createLockedUser();
    failMethod(context, 'unshield');
    await expect(buyUnlock(context, 30)).rejects.toMatchObject({ code: 'UNLOCK_REFUNDED' });
    expect(queryAmounts(context, "type = 'refundExpired'")).toEqual([30]);
    expect(querySessions(context)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('unshield on a later open refunds nothing of a session in use', async () => {
    const { context } = await createUnlockedUser();
    failMethod(context, 'unshield');
    await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    expect(queryBalance(context)).toBe(20);
  });

  test('shield is reported until an open succeeds', async () => {
    const { context } = await createLockedUser();
    const shield = failMethod(context, 'shield');
    await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    expect(context.status.getState().hasShieldFailed).toBe(true);
    shield.mockRestore();
    await handleAppOpen(context);
    expect(context.status.getState().hasShieldFailed).toBe(false);
  });

  test('shield does not stop the daily credits', async () => {
    const { context } = await createLockedUser();
    failMethod(context, 'shield');
    await expect(openAfterDays(context, 1)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    expect(queryBalance(context)).toBe(60);
  });
});

describe('a purchase killed between the charge and unshield', () => {
  let user;

  beforeEach(async () => {
    user = await createLockedUser();
    let isKilled = false;
    const adapters = instrumentAdapters(user.context.adapters, (stepName) => {
      isKilled ||= stepName === 'screenTime.unshield';
      if (isKilled) throw new Error(`Killed before ${stepName}`);
    });
    await expect(buyUnlock(await openServiceContext(adapters), 30)).rejects.toThrow('Killed');
  });

  test('opens the apps on a relaunch before its end', async () => {
    await relaunchApp(user.context);
    expect(await loadOutcome(user)).toEqual(UNLOCKED);
  });

  test('is refunded once after its end', async () => {
    advanceMinutes(user.context, 30);
    await relaunchApp(user.context);
    await relaunchApp(user.context);
    expect(await loadOutcome(user)).toEqual(LOCKED);
  });

  test('is refunded, not the next purchase, when that follows its end', async () => {
    advanceMinutes(user.context, 30);
    await buyUnlock(user.context, 5);
    const unlocks = await user.context.database.read((connection) =>
      listUnlocks(connection, getToday(user.context.clock)),
    );
    expect(unlocks).toMatchObject([{ minutes: 5 }]);
  });

  test('and refunded on a later date leaves no date with negative spending', async () => {
    await openAfterDays(user.context, 1);
    const { periods } = await loadStats(user.context, { range: 'week' });
    expect(periods.slice(-2)).toMatchObject([
      { spent: 0, minutes: 0 },
      { spent: 0, minutes: 0 },
    ]);
  });
});
