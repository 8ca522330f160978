// This import replaces the library's native module, so it precedes the services'.
import { createSimulatedIphone } from './support/simulatedIphone';
import { HOUR_MS } from '../../src/domain/dates';
import { purchasePlan } from '../../src/services/billing/entitlementService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { completeOnboarding } from '../../src/services/system/onboardingService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { queryEntries } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { addCredits, buyUnlock, relaunchApp, shiftWallClock } from '../support/userActions';

// The services over the real adapter. Clips is locked, and Reading is the only source: it measures
// Books, starts at 5 minutes and pays 60 Credits at 20. It is 09:00 on 10 January.

let iphone;
let context;

function listReadingCredits() {
  const creditsByDate = {};
  for (const { date, amount } of queryEntries(context, "sourceId = 'reading'")) {
    creditsByDate[date] = (creditsByDate[date] ?? 0) + amount;
  }
  return creditsByDate;
}

beforeEach(async () => {
  const { adapters } = await createTestDevice();
  iphone = createSimulatedIphone(adapters.clock.getNowMs(), adapters.clock);
  context = await openServiceContext({ ...adapters, screenTime: iphone.screenTime });
  await saveBlockSet(context, await iphone.pickApps('Clips'));
  await completeOnboarding(context);
  await purchasePlan(context, 'pro.yearly');
  await setSourceEnabled(context, 'breathwork', false);
  await setSourceApps(context, 'reading', await iphone.pickApps('Books'));
  await setSourceEnabled(context, 'reading', true);
});

describe('an unlock', () => {
  beforeEach(() => addCredits(context, 300));

  test.each([-8, 1])('lasts its minutes after flying to UTC offset %i', async (offsetHours) => {
    iphone.clock.setUtcOffset(offsetHours * HOUR_MS);
    await buyUnlock(context, 15);
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
  });

  test('stays ended after the clock goes back and the phone restarts', async () => {
    await buyUnlock(context, 240);
    iphone.advanceMinutes(240);
    shiftWallClock(context, { minutes: -240 });
    iphone.clock.reboot();
    iphone.advanceMinutes(1);
    await relaunchApp(context);
    expect(iphone.isShielded('Clips')).toBe(true);
  });

  test('goes on after a restart', async () => {
    await buyUnlock(context, 30);
    iphone.advanceMinutes(10);
    iphone.clock.reboot();
    await relaunchApp(context);
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(20 * 60);
  });
});

describe('app time', () => {
  test('pays each date that passed without an open', async () => {
    for (const minutes of [20, 10]) {
      iphone.runApp('Books', minutes);
      iphone.advanceIdleMinutes(24 * 60);
    }
    await relaunchApp(context);
    expect(listReadingCredits()).toEqual({ '2027-01-10': 60, '2027-01-11': 20 });
  });

  test('pays only the rest of a date that an open had partly paid', async () => {
    iphone.runApp('Books', 10);
    await handleAppOpen(context);
    iphone.runApp('Books', 10);
    iphone.advanceIdleMinutes(24 * 60);
    await relaunchApp(context);
    expect(listReadingCredits()).toEqual({ '2027-01-10': 60 });
  });

  test('adds up the use before and after a change of apps', async () => {
    iphone.runApp('Books', 10);
    await setSourceApps(context, 'reading', await iphone.pickApps('Books', 'News'));
    iphone.runApp('News', 10);
    iphone.advanceIdleMinutes(24 * 60);
    await relaunchApp(context);
    expect(listReadingCredits()).toEqual({ '2027-01-10': 60 });
  });

  test('pays nothing for the time in which the app was locked', async () => {
    await buyUnlock(context, 10);
    iphone.runApp('Clips', 10);
    await saveBlockSet(context, await iphone.pickApps('Feed'));
    await setSourceApps(context, 'reading', await iphone.pickApps('Books', 'Clips'));
    expect(listReadingCredits()).toEqual({});
  });

  test('pays once across a flight east and back', async () => {
    iphone.advanceMinutes(11 * 60);
    iphone.runApp('Books', 20);
    for (const offsetHours of [1, -5, 1]) {
      iphone.clock.setUtcOffset(offsetHours * HOUR_MS);
      iphone.advanceMinutes(1);
      await handleAppOpen(context);
    }
    expect(listReadingCredits()).toEqual({ '2027-01-10': 60 });
  });
});

describe('after access was turned off and on with Fairtime closed', () => {
  beforeEach(async () => {
    iphone.runApp('Books', 10);
    iphone.revokeAccess();
    iphone.grantAccess();
    context = await relaunchApp(context);
  });

  test('the lock is reported as voided', async () => {
    expect((await loadSnapshot(context)).lockState.status).toBe('selectionVoided');
  });

  test('the source needs its apps again', async () => {
    expect((await loadSnapshot(context)).readingBySourceId.reading.needsReselection).toBe(true);
  });

  test('choosing the apps again locks them', async () => {
    await saveBlockSet(context, await iphone.pickApps('Clips'));
    expect(iphone.isShielded('Clips')).toBe(true);
  });

  test("choosing a source's apps again makes it earn", async () => {
    await setSourceApps(context, 'reading', await iphone.pickApps('Books'));
    iphone.advanceIdleMinutes(24 * 60);
    iphone.runApp('Books', 20);
    await handleAppOpen(context);
    expect(listReadingCredits()['2027-01-11']).toBe(60);
  });

  test('the minutes from before the revocation count towards the new selection', async () => {
    await setSourceApps(context, 'reading', await iphone.pickApps('Books'));
    iphone.runApp('Books', 10);
    await handleAppOpen(context);
    expect(listReadingCredits()).toEqual({ '2027-01-10': 60 });
  });

  test('the minutes from before the revocation are paid on the next day', async () => {
    iphone.advanceIdleMinutes(24 * 60);
    await handleAppOpen(context);
    expect(listReadingCredits()).toEqual({ '2027-01-10': 20 });
  });
});
