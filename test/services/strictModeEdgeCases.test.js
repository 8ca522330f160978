import { createToken } from '../../dev/fakes/fakeScreenTime';
import { updateSource } from '../../src/models/earnSourceModel';
import { purchasePlan } from '../../src/services/billing/entitlementService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { setDailyLimit } from '../../src/services/unlock/limitService';
import { commitSettingsChange } from '../../src/services/unlock/settingsService';
import { createStrictUser } from '../support/strictUser';
import { advanceDays, buyUnlock, openAfterDays } from '../support/userActions';

const HELD = { code: 'STRICT_MODE' };

const lockApps = (context, labels) => saveBlockSet(context, createToken(...labels));

async function loadSource(context, sourceId) {
  return (await loadSnapshot(context)).sources.find(({ id }) => id === sourceId);
}

test('a write that holds a stricter and an easing change is refused whole', async () => {
  const context = await createStrictUser();
  const goals = { dailyStepGoal: 9000, dailyUnlockTargetMin: 90 };
  await expect(saveGoals(context, goals)).rejects.toMatchObject(HELD);
  expect((await loadSnapshot(context)).profile.dailyStepGoal).toBe(7000);
});

test('saving the current conversion rate is not a change', async () => {
  await expect(saveConversionRate(await createStrictUser(), 1)).resolves.toBe(0);
});

test('a source cannot gain an app by losing all of them first', async () => {
  const context = await createStrictUser();
  await setSourceApps(context, 'reading', createToken());
  await expect(setSourceApps(context, 'reading', createToken('Drafts'))).rejects.toMatchObject(
    HELD,
  );
});

test('a source can get other apps after the system has voided its selection', async () => {
  const context = await createStrictUser();
  const { appSelectionToken } = await loadSource(context, 'reading');
  jest
    .spyOn(context.adapters.screenTime, 'isSelectionValid')
    .mockImplementation(async (token) => token !== appSelectionToken);
  await setSourceApps(context, 'reading', createToken('Drafts'));
  expect((await loadSource(context, 'reading')).appSelectionToken).toBe(createToken('Drafts'));
});

describe('the BlockSet', () => {
  test('cannot lose an app during an unlock', async () => {
    const context = await createStrictUser();
    await buyUnlock(context, 30);
    await expect(lockApps(context, ['Feed'])).rejects.toMatchObject(HELD);
  });

  test('names the removed apps in the refusal', async () => {
    await expect(lockApps(await createStrictUser(), ['Feed'])).rejects.toMatchObject({
      details: { summary: { appLabels: ['Clips'] } },
    });
  });

  test('can lose an app that was uninstalled', async () => {
    const context = await createStrictUser();
    context.screenTime.uninstallApp('Clips');
    await lockApps(context, ['Feed']);
    expect((await loadSnapshot(context)).blockSet.selectionToken).toBe(createToken('Feed'));
  });

  test('can be replaced after the system has voided it', async () => {
    const context = await createStrictUser();
    context.screenTime.voidSelections();
    await handleAppOpen(context);
    await lockApps(context, ['Forum']);
    expect((await loadSnapshot(context)).lockState.status).toBe('enforced');
  });

  test('stays as it is when the system cannot compare the selections', async () => {
    const context = await createStrictUser();
    jest.spyOn(context.adapters.screenTime, 'subtractSelection').mockRejectedValue(new Error('x'));
    await expect(lockApps(context, ['Feed'])).rejects.toThrow();
    expect(context.screenTime.isShielded('Clips')).toBe(true);
  });
});

describe('a lapse', () => {
  async function createLapsedUser() {
    const context = await createStrictUser();
    await openAfterDays(context, 40);
    expect((await loadSnapshot(context)).hasLapsed).toBe(true);
    return context;
  }

  test('that a stricter change is the first to notice is not taken for easing', async () => {
    const context = await createStrictUser();
    advanceDays(context, 40);
    await setDailyLimit(context, 30);
    expect((await loadSnapshot(context)).profile.dailyLimitMin).toBe(30);
  });

  test('leaves the limits and strict mode on', async () => {
    const context = await createLapsedUser();
    await expect(buyUnlock(context, 65)).rejects.toMatchObject({ code: 'DAILY_LIMIT' });
    await expect(setDailyLimit(context, null)).rejects.toMatchObject(HELD);
  });

  test('does not allow a suspended source to be turned off for the renewal', async () => {
    const context = await createLapsedUser();
    const disableSource = (connection) =>
      updateSource(connection, 'reading', { enabledBeforeLapse: false });
    await expect(commitSettingsChange(context, disableSource)).rejects.toMatchObject(HELD);
  });

  test('can be ended by a purchase, which restores the sources', async () => {
    const context = await createLapsedUser();
    await purchasePlan(context, 'pro.yearly');
    expect((await loadSnapshot(context)).enabledCount).toBe(3);
  });
});
