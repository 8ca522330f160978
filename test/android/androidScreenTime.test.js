import { createToken } from '../../dev/fakes/fakeScreenTime';
import { createInstalledApp } from '../../dev/fakes/installedApps';
import { serializeSelection } from '../../src/domain/selectionToken';
import { listDatesBefore, MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedPhone } from './simulatedPhone';

const TODAY = '2027-01-10';
const BOOKS_TOKEN = createToken('Books');

let phone;
let screenTime;
let nativeModule;

function setLocalTime(dateTime) {
  phone.clock.setWallTime(new Date(dateTime).getTime());
}

async function runAppAt(dateTime, appLabel, minutes) {
  setLocalTime(dateTime);
  await phone.runApp(appLabel, minutes);
}

beforeEach(() => {
  phone = createSimulatedPhone(new Date(`${TODAY}T12:00`).getTime());
  ({ screenTime, nativeModule } = phone);
  jest.spyOn(nativeModule, 'listApps');
  jest.spyOn(nativeModule, 'queryEvents');
});

describe('access', () => {
  test('reports each permission as a step', async () => {
    phone.system.permissions.overlay = false;
    expect(await screenTime.getAccessStatus()).toEqual({
      isGranted: false,
      steps: [
        { id: 'usageAccess', isGranted: true },
        { id: 'overlay', isGranted: false },
      ],
    });
  });

  test.each([
    [{ usageAccess: false, overlay: false }, 'usageAccess'],
    [{ usageAccess: true, overlay: false }, 'overlay'],
  ])('requestAccess with %j opens the %s page', async (permissions, page) => {
    phone.system.permissions = permissions;
    expect(await screenTime.requestAccess()).toBe('denied');
    expect(phone.system.openedSettingsPages).toEqual([page]);
  });

  test('requestAccess opens nothing when both permissions are granted', async () => {
    expect(await screenTime.requestAccess()).toBe('granted');
    expect(phone.system.openedSettingsPages).toEqual([]);
  });

  test('openSettings opens usage access when both permissions are granted', async () => {
    await screenTime.openSettings();
    expect(phone.system.openedSettingsPages).toEqual(['usageAccess']);
  });

  test.each(['battery', 'backgroundStart', 'overlay'])('openSettings opens %s', async (page) => {
    await screenTime.openSettings(page);
    expect(phone.system.openedSettingsPages).toEqual([page]);
  });

  test.each([
    ['scheduleEnd', [0, BOOKS_TOKEN]],
    ['unshield', []],
  ])('%s rejects without the overlay permission', async (methodName, args) => {
    phone.system.permissions.overlay = false;
    await expect(screenTime[methodName](...args)).rejects.toMatchObject({
      code: 'SCREEN_TIME_DENIED',
    });
  });

  test('clearAll works without access', async () => {
    await screenTime.shield(BOOKS_TOKEN);
    phone.revokeAccess();
    await screenTime.clearAll();
    expect(phone.system.shieldedSelection).toBeNull();
  });
});

describe('shield', () => {
  test('a locked category covers an app installed later', async () => {
    await screenTime.shield(serializeSelection({ packageNames: [], categories: ['game'] }));
    phone.installApp(createInstalledApp('Chess', 'game'));
    expect(phone.isShielded('Chess')).toBe(true);
  });

  test('stores the labels with their placeholders', async () => {
    await screenTime.scheduleEnd(phone.clock.getNowMs() + MINUTE_MS, BOOKS_TOKEN);
    expect(phone.system.texts.shieldTitle).toBe('{app} is locked');
  });

  test('keeps the balance message when the selection changes', async () => {
    await screenTime.updateShieldText({ message: 'You have 84 Credits.', canNotify: true });
    await screenTime.shield(BOOKS_TOKEN);
    expect(phone.system.texts.shieldMessage).toBe('You have 84 Credits.');
  });

  test('reports the time of an interruption', async () => {
    phone.system.interruptedAtMs = 1_800_000_000_000;
    expect(await screenTime.consumeInterruption()).toBe(1_800_000_000_000);
  });
});

describe('listApps', () => {
  async function listLabels() {
    return (await screenTime.listApps()).map((app) => app.label);
  }

  test('sorts by label, ignoring case', async () => {
    phone.system.apps = ['Zebra', 'apple', 'Mail'].map((label) => createInstalledApp(label, null));
    expect(await listLabels()).toEqual(['apple', 'Mail', 'Zebra']);
  });

  test('reads an unchanged list once', async () => {
    await Promise.all([screenTime.listApps(), screenTime.getSelectionSummary(BOOKS_TOKEN)]);
    expect(nativeModule.listApps).toHaveBeenCalledTimes(1);
  });

  test('includes a newly installed app', async () => {
    await screenTime.listApps();
    phone.installApp(createInstalledApp('Chess', 'game'));
    expect(await listLabels()).toContain('Chess');
  });

  test('reads again after a failure', async () => {
    nativeModule.listApps.mockRejectedValueOnce(new Error('Package manager has died'));
    await expect(screenTime.listApps()).rejects.toThrow('Package manager has died');
    expect(await listLabels()).toContain('Books');
  });
});

describe('usage', () => {
  test('splits a session at midnight', async () => {
    await runAppAt('2027-01-08T12:00', 'Clips', 5);
    await runAppAt('2027-01-09T23:50', 'Books', 25);
    await phone.advanceMinutes(60);
    expect(await screenTime.usage(BOOKS_TOKEN, '2027-01-09')).toBe(10);
    expect(await screenTime.usage(BOOKS_TOKEN, TODAY)).toBe(15);
  });

  test('counts the last hour of a 25-hour day', async () => {
    await runAppAt('2026-10-31T12:00', 'Clips', 5);
    await runAppAt('2026-11-01T23:15', 'Books', 30);
    await phone.advanceMinutes(60);
    expect(await screenTime.usage(BOOKS_TOKEN, '2026-11-01')).toBe(30);
  });

  test('is zero on a day when only other apps were used', async () => {
    await phone.runApp('Clips', 5);
    expect(await screenTime.usage(BOOKS_TOKEN, TODAY)).toBe(0);
  });

  test('is null for a day without events', async () => {
    await runAppAt('2027-01-08T12:00', 'Books', 5);
    setLocalTime(`${TODAY}T12:00`);
    expect(await screenTime.usage(BOOKS_TOKEN, '2027-01-09')).toBeNull();
  });

  test('is null for the oldest day with events', async () => {
    await runAppAt('2027-01-05T20:00', 'Books', 5);
    setLocalTime(`${TODAY}T12:00`);
    expect(await screenTime.usage(BOOKS_TOKEN, '2027-01-05')).toBeNull();
  });

  test('is null for a future date', async () => {
    await runAppAt('2027-01-11T12:00', 'Books', 5);
    setLocalTime(`${TODAY}T12:00`);
    expect(await screenTime.usage(BOOKS_TOKEN, '2027-01-11')).toBeNull();
  });

  test('queries each day once for four sources', async () => {
    const dates = [...listDatesBefore(TODAY, 14), TODAY];
    const tokens = ['Books', 'Lingo', 'Stillness', 'Drafts'].map((label) => createToken(label));
    await Promise.all(
      tokens.flatMap((token) => dates.map((date) => screenTime.usage(token, date))),
    );
    // The additional query is the day before the first date.
    expect(nativeModule.queryEvents).toHaveBeenCalledTimes(dates.length + 1);
  });

  test('sees new events after the cache expires', async () => {
    await phone.runApp('Books', 5);
    await screenTime.usage(BOOKS_TOKEN, TODAY);
    await phone.runApp('Books', 1);
    expect(await screenTime.usage(BOOKS_TOKEN, TODAY)).toBe(6);
  });

  test('sees new events in the next refresh before the cache expires', async () => {
    await phone.runApp('Books', 4.9);
    await screenTime.usage(BOOKS_TOKEN, TODAY);
    await phone.runApp('Books', 0.2);
    await screenTime.trackUsage([{ sourceId: 'reading', token: BOOKS_TOKEN }]);
    expect(await screenTime.usage(BOOKS_TOKEN, TODAY)).toBe(5);
  });
});
