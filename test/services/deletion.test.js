import { onboardFreeUser } from '../../dev/scenarios/setUpUser';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { saveOnboardingStepIndex } from '../../src/services/system/onboardingService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import {
  createDeferred,
  deferNextCall,
  flushPromises,
  instrumentAdapters,
  verifyEachStep,
} from '../support/faultInjection';
import { dumpTables, queryBalance } from '../support/storedData';
import {
  addCredits,
  addSteps,
  buyUnlock,
  relaunchApp,
  restartProcess,
  saveTestRule,
} from '../support/userActions';
import { createNewUser, createProUser } from '../support/users';

const DELETED = {
  onboardingDone: false,
  balance: 0,
  isLocked: false,
  trackedCount: 0,
  notificationCount: 0,
  isTaskRegistered: false,
  onboardingFlag: null,
};
const INTACT = {
  onboardingDone: true,
  balance: 10,
  isLocked: true,
  trackedCount: 1,
  notificationCount: 1,
  isTaskRegistered: true,
  onboardingFlag: '3',
};

async function createActiveUser() {
  const user = await createProUser(['steps', 'reading']);
  await saveOnboardingStepIndex(user.context, 3);
  await saveTestRule(user.context);
  await setNotificationsOn(user.context, true);
  await syncSystemState(user.context);
  return user;
}

/** Does what Settings does. Resolves to the context that the app continues with. */
async function deleteAndReopen(context) {
  await deleteAllData(context);
  return openServiceContext(context.adapters);
}

async function loadOutcome(context, state) {
  const { profile, balance } = await loadSnapshot(context);
  return {
    onboardingDone: profile.onboardingDone,
    balance,
    isLocked: context.screenTime.isShielded('Clips'),
    trackedCount: state.screenTime.trackedSelections.length,
    notificationCount: Object.keys(state.notifier.scheduledById).length,
    isTaskRegistered: state.isBackgroundTaskRegistered,
    onboardingFlag: await context.flagStore.getItem('onboardingStepIndex'),
  };
}

describe('deleting all data', () => {
  let context;
  let state;

  beforeEach(async () => {
    ({ context, state } = await createActiveUser());
  });

  test('stops everything that the app set up on the device', async () => {
    expect(await loadOutcome(context, state)).toEqual(INTACT);
    expect(await loadOutcome(await deleteAndReopen(context), state)).toEqual(DELETED);
  });

  test('leaves the tables of a new installation', async () => {
    const newUser = await createNewUser();
    expect(dumpTables(await deleteAndReopen(context))).toEqual(dumpTables(newUser.context));
  });

  test('during an unlock cancels the scheduled lock', async () => {
    await buyUnlock(context, 5);
    await deleteAndReopen(context);
    expect(state.screenTime.schedule).toBeNull();
  });

  test('works without screen-time access', async () => {
    context.screenTime.setAccess(false);
    expect(await loadOutcome(await deleteAndReopen(context), state)).toEqual(DELETED);
  });

  test('erases the diagnostics log', async () => {
    context.logger.logError('test', new Error('Logged before the deletion'));
    await deleteAllData(context);
    expect(await context.logger.listEntries()).toEqual([]);
  });

  test('works on a full disk', async () => {
    const adapters = instrumentAdapters(context.adapters, (stepName) => {
      if (/^database\.|setItem$/.test(stepName)) throw new Error('database or disk is full');
    });
    await deleteAllData(await openServiceContext(adapters));
    expect(await loadOutcome(await restartProcess(context), state)).toEqual(DELETED);
  });

  test('works when the database fails to close', async () => {
    jest.spyOn(context.database, 'close').mockRejectedValue(new Error('closeAsync failed'));
    expect(await loadOutcome(await deleteAndReopen(context), state)).toEqual(DELETED);
  });

  test('stops a background run that starts during it', async () => {
    const reply = deferNextCall(context.adapters.screenTime, 'clearAll');
    const deletionPromise = deleteAllData(context);
    const runPromise = runBackgroundRefresh(context.adapters);
    await flushPromises();
    reply();
    await Promise.allSettled([deletionPromise, runPromise]);
    expect(await loadOutcome(await openServiceContext(context.adapters), state)).toEqual(DELETED);
  });

  test('stops a sync in flight from writing the shield text', async () => {
    const reply = deferNextCall(context.adapters.notifier, 'hasPermission');
    const syncPromise = syncSystemState(context);
    await flushPromises();
    await deleteAllData(context);
    reply();
    await syncPromise;
    expect(state.screenTime.shieldMessage).toBeNull();
  });

  test('keeps syncing after a failure', async () => {
    jest.spyOn(context.screenTime, 'clearAll').mockRejectedValueOnce(new Error('clearAll failed'));
    await expect(deleteAllData(context)).rejects.toMatchObject({ code: 'DELETION_FAILED' });
    await addCredits(context, 5);
    await syncSystemState(context);
    expect(state.screenTime.shieldMessage).toMatch(/15 Credits/);
  });

  test('lets the user onboard again', async () => {
    const newContext = await deleteAndReopen(context);
    await onboardFreeUser(newContext);
    expect(queryBalance(newContext)).toBe(10);
  });

  test('stops a refresh in flight from writing or shielding', async () => {
    addSteps(context, 7000);
    const reading = createDeferred();
    const interruption = createDeferred();
    jest.spyOn(context.healthSource, 'readDaily').mockReturnValue(reading.promise);
    jest.spyOn(context.screenTime, 'consumeInterruption').mockReturnValue(interruption.promise);
    const openPromise = handleAppOpen(context);
    await flushPromises();

    const newContext = await deleteAndReopen(context);
    const tables = dumpTables(newContext);
    reading.resolve({ value: 7000, verified: true });
    interruption.resolve(null);
    await expect(openPromise).rejects.toMatchObject({ code: 'DATABASE_CLOSED' });
    expect(dumpTables(newContext)).toEqual(tables);
    expect(await loadOutcome(newContext, state)).toEqual(DELETED);
  });

  test('keeps the data when the shield cannot be lifted', async () => {
    jest.spyOn(context.screenTime, 'clearAll').mockRejectedValueOnce(new Error('clearAll failed'));
    await expect(deleteAllData(context)).rejects.toMatchObject({ code: 'DELETION_FAILED' });
    expect(await loadOutcome(await relaunchApp(context), state)).toEqual(INTACT);
  });
});

test.each(['failure', 'kill'])(
  'after a %s at any step, the next launch has deleted everything or reported an error and kept it',
  (fault) =>
    verifyEachStep({
      fault,
      createUser: createActiveUser,
      operation: deleteAndReopen,
      async verify({ context, state, error }) {
        const newContext = await relaunchApp(context);
        await syncSystemState(newContext);
        const expectedOutcomes = error ? [DELETED, INTACT] : [DELETED];
        expect(expectedOutcomes).toContainEqual(await loadOutcome(newContext, state));
      },
    }),
);
