import { MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { maintainLock, reconcileShield } from '../../src/services/unlock/shieldService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { deferNextCall, getOutcomeAfter, hangMethod } from '../support/faultInjection';
import { queryBalance } from '../support/storedData';
import { addCredits, advanceMinutes, buyUnlock, relaunchApp } from '../support/userActions';
import { createFreeUser } from '../support/users';

const PURCHASE_LIMIT_MS = 15 * SECOND_MS;
const UNRELATED_CALLS = [
  ['notifier', 'cancel'],
  ['notifier', 'schedule'],
  ['notifier', 'hasPermission'],
  ['screenTime', 'updateShieldText'],
  ['backgroundTask', 'unregister'],
  ['flagStore', 'getItem'],
  ['flagStore', 'setItem'],
];

let context;
let state;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  ({ context, state } = await createFreeUser());
  await addCredits(context, 40);
  await setNotificationsOn(context, true);
});

afterEach(() => jest.useRealTimers());

const isLocked = () => context.screenTime.isShielded('Clips');
const getState = () => ({ balance: queryBalance(context), isLocked: isLocked() });

describe.each(UNRELATED_CALLS)('with %s.%s hung', (adapterName, methodName) => {
  beforeEach(() => void hangMethod(context[adapterName], methodName));

  test('a purchase is not delayed', async () => {
    expect(await getOutcomeAfter(0, buyUnlock(context, 30))).toBe('fulfilled');
  });

  test('a cancellation is not delayed', async () => {
    await buyUnlock(context, 30);
    expect(await getOutcomeAfter(0, cancelUnlock(context))).toBe('fulfilled');
  });

  test('a launch is not delayed', async () => {
    expect(await getOutcomeAfter(0, relaunchApp(context))).toBe('fulfilled');
  });

  test('a deletion ends', async () => {
    expect(await getOutcomeAfter(5 * SECOND_MS, deleteAllData(context))).toBe('fulfilled');
  });
});

describe('a purchase', () => {
  test.each([
    ['scheduleEnd', 'UNLOCK_FAILED'],
    ['unshield', 'UNLOCK_REFUNDED'],
  ])('with %s hung ends with %s and the whole balance', async (methodName, code) => {
    hangMethod(context.screenTime, methodName);
    expect(await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30))).toBe(code);
    expect(getState()).toEqual({ balance: 50, isLocked: true });
  });

  test.each(['getAccessStatus', 'getEnforcementStatus', 'getSelectionSummary', 'isSelectionValid'])(
    'with %s hung opens the apps',
    async (methodName) => {
      hangMethod(context.screenTime, methodName);
      expect(await getOutcomeAfter(SECOND_MS, buyUnlock(context, 30))).toBe('fulfilled');
      expect(getState()).toEqual({ balance: 20, isLocked: false });
    },
  );

  test('queued behind other calls ends within 15 seconds', async () => {
    context.enqueueSystemTask(() => new Promise(() => {}));
    expect(await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30))).toBe('UNLOCK_FAILED');
  });

  test.each([6, 20])(
    'that timed out after %i seconds in the queue never charges',
    async (seconds) => {
      context.enqueueSystemTask(
        () => new Promise((resolve) => setTimeout(resolve, seconds * SECOND_MS)),
      );
      setTimeout(deferNextCall(context.screenTime, 'scheduleEnd'), 10 * SECOND_MS);
      await getOutcomeAfter(MINUTE_MS, buyUnlock(context, 30));
      expect(getState()).toEqual({ balance: 50, isLocked: true });
    },
  );

  describe('that is charged at the last moment', () => {
    beforeEach(() => {
      context.enqueueSystemTask(
        () => new Promise((resolve) => setTimeout(resolve, 7.9 * SECOND_MS)),
      );
    });

    test('succeeds with a slow unshield', async () => {
      setTimeout(deferNextCall(context.adapters.screenTime, 'unshield'), 12 * SECOND_MS);
      expect(await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30))).toBe('fulfilled');
    });

    test('is refunded within 15 seconds with every later call hung', async () => {
      for (const methodName of ['unshield', 'shield', 'getEnforcementStatus']) {
        hangMethod(context.screenTime, methodName);
      }
      const outcome = await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30));
      expect(outcome).toBe('UNLOCK_REFUNDED');
    });
  });

  test('whose unshield takes effect without a reply succeeds', async () => {
    const { unshield } = context.adapters.screenTime;
    jest
      .spyOn(context.screenTime, 'unshield')
      .mockImplementation(() => unshield().then(() => new Promise(() => {})));
    expect(await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30))).toBe('fulfilled');
    expect(getState()).toEqual({ balance: 20, isLocked: false });
  });
});

test('a cancellation with shield hung fails and keeps the unlock', async () => {
  await buyUnlock(context, 30);
  hangMethod(context.screenTime, 'shield');
  expect(await getOutcomeAfter(6 * SECOND_MS, cancelUnlock(context))).toBe('SHIELD_FAILED');
  expect(isLocked()).toBe(false);
});

test('a deletion with clearAll hung fails and keeps the data', async () => {
  hangMethod(context.screenTime, 'clearAll');
  expect(await getOutcomeAfter(11 * SECOND_MS, deleteAllData(context))).toBe('DELETION_FAILED');
  expect(getState()).toEqual({ balance: 50, isLocked: true });
});

test.each(['consumeInterruption', 'getAccessStatus', 'getSelectionSummary', 'isSelectionValid'])(
  'a missed relock is restored with %s hung',
  async (methodName) => {
    await buyUnlock(context, 5);
    state.screenTime.schedule = null;
    advanceMinutes(context, 5);
    hangMethod(context.screenTime, methodName);
    await getOutcomeAfter(5 * SECOND_MS, maintainLock(context));
    expect(isLocked()).toBe(true);
  },
);

test('the shield text is updated with the notifier hung', async () => {
  ['hasPermission', 'cancel', 'schedule'].forEach((name) => hangMethod(context.notifier, name));
  await buyUnlock(context, 5);
  await jest.advanceTimersByTimeAsync(1.1 * SECOND_MS);
  await addCredits(context, 20);
  await jest.advanceTimersByTimeAsync(1.1 * SECOND_MS);
  expect(state.screenTime.shieldMessage).toMatch(/65 Credits/);
});

describe('a late reply', () => {
  async function deliverReply(reply) {
    reply();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  test('of unshield after the refund is followed by a new shield', async () => {
    const reply = deferNextCall(context.adapters.screenTime, 'unshield');
    await getOutcomeAfter(PURCHASE_LIMIT_MS, buyUnlock(context, 30));
    await deliverReply(reply);
    expect(getState()).toEqual({ balance: 50, isLocked: true });
  });

  test('of shield during a later unlock does not end it', async () => {
    const reply = deferNextCall(context.adapters.screenTime, 'shield');
    await getOutcomeAfter(PURCHASE_LIMIT_MS, handleAppOpen(context));
    await reconcileShield(context);
    await buyUnlock(context, 30);
    await deliverReply(reply);
    expect(isLocked()).toBe(false);
  });

  test('of shield after a deletion leaves no shield', async () => {
    const reply = deferNextCall(context.adapters.screenTime, 'shield');
    await getOutcomeAfter(PURCHASE_LIMIT_MS, reconcileShield(context));
    await deleteAllData(context);
    await openServiceContext(context.adapters);
    await deliverReply(reply);
    expect(isLocked()).toBe(false);
  });

  test('of schedule after a cancellation leaves no notification', async () => {
    await syncSystemState(context);
    const reply = deferNextCall(context.adapters.notifier, 'schedule');
    await buyUnlock(context, 30);
    await jest.advanceTimersByTimeAsync(6 * SECOND_MS);
    await cancelUnlock(context);
    await syncSystemState(context);
    await deliverReply(reply);
    expect(state.notifier.scheduledById).not.toHaveProperty('unlockWarning');
  });

  test('of an always slow shield is reconciled three times, not endlessly', async () => {
    const shield = jest
      .spyOn(context.screenTime, 'shield')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 6 * SECOND_MS)));
    await getOutcomeAfter(10 * MINUTE_MS, reconcileShield(context));
    expect(shield).toHaveBeenCalledTimes(4);
  });
});
