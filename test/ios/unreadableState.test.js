import { AppState } from 'react-native';

// This import replaces the library's native module, so it precedes the services'.
import { createSimulatedIphone } from './support/simulatedIphone';
import { completeOnboarding } from '../../src/services/system/onboardingService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { maintainLock } from '../../src/services/unlock/shieldService';
import { createTestDevice } from '../support/testDevice';
import { addCredits, buyUnlock } from '../support/userActions';
import { AUTHORIZATION_STATUS } from './support/simulatedScreenTimeSystem';

// An empty shield and monitor list must not void a selection unless access was really revoked.

let iphone;
let context;

async function runInBackground() {
  AppState.currentState = 'background';
  jest.useFakeTimers();
  const run = Promise.allSettled([maintainLock(context)]);
  await jest.advanceTimersByTimeAsync(10000);
  await run;
  jest.useRealTimers();
  AppState.currentState = 'active';
}

async function openAndReadLockStatus() {
  await maintainLock(context);
  return (await loadSnapshot(context)).lockState.status;
}

beforeEach(async () => {
  const { adapters } = await createTestDevice();
  iphone = createSimulatedIphone(adapters.clock.getNowMs(), adapters.clock);
  context = await openServiceContext({ ...adapters, screenTime: iphone.screenTime });
  await saveBlockSet(context, await iphone.pickApps('Clips'));
  await completeOnboarding(context);
  await addCredits(context, 300);
});

describe.each([
  ['with the shield up', async () => {}],
  ['during an unlock', () => buyUnlock(context, 30)],
])('%s', (_, setUpDevice) => {
  beforeEach(setUpDevice);

  test.each(['approved', 'notDetermined'])(
    'a background run that reads nothing with the status %s voids nothing',
    async (statusName) => {
      iphone.clock.reboot();
      iphone.system.isStateUnreadable = true;
      iphone.system.authorizationStatus = AUTHORIZATION_STATUS[statusName];
      await runInBackground();
      iphone.system.isStateUnreadable = false;
      iphone.grantAccess();
      expect(await openAndReadLockStatus()).toBe('enforced');
    },
  );

  test('a stale store and center void nothing', async () => {
    Object.assign(iphone.system, { isStoreStale: true, isCenterStale: true });
    expect(await openAndReadLockStatus()).toBe('enforced');
  });

  test('a background run does not hide a revocation from the next open', async () => {
    iphone.revokeAccess();
    iphone.grantAccess();
    await runInBackground();
    expect(await openAndReadLockStatus()).toBe('selectionVoided');
  });
});

test('a termination while the shield is being replaced voids nothing', async () => {
  const { userDefaults } = iphone.system;
  const token = iphone.createToken('Clips');
  // The blocklist is deleted just before the shield drops, and stored just before it returns.
  let entriesAtTermination;
  jest.spyOn(userDefaults, 'delete').mockImplementation((key) => {
    if (key === 'currentBlockedSelection') entriesAtTermination = [...userDefaults];
    return Map.prototype.delete.call(userDefaults, key);
  });
  await iphone.screenTime.shield(token);
  entriesAtTermination.forEach(([key, value]) => userDefaults.set(key, value));
  iphone.system.nativeFunctions.clearAllManagedSettingsStoreSettings();
  expect(await iphone.restartAdapter().isSelectionValid(token)).toBe(true);
});
