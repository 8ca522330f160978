import { createToken } from '../../dev/fakes/fakeScreenTime';
import { getPackageName } from '../../dev/fakes/installedApps';
import { serializeSelection } from '../../src/domain/selectionToken';
import {
  measureUsageBeforeFairtime,
  saveUsageBeforeFairtime,
} from '../../src/services/history/usageBeforeService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createTestDevice } from '../support/testDevice';

const TOKEN = createToken('Clips', 'Feed');

/** `overrides` replace members of `screenTime`. */
async function createContext(overrides) {
  const { adapters } = await createTestDevice();
  adapters.screenTime.setAccess(true);
  Object.assign(adapters.screenTime, overrides);
  return openServiceContext(adapters);
}

async function loadUsageBefore(context) {
  return (await loadSnapshot(context)).profile.usageBeforeMin;
}

afterEach(() => jest.useRealTimers());

describe('measureUsageBeforeFairtime', () => {
  test.each([
    ['apps', TOKEN, 72 + 48],
    ['a category', serializeSelection({ packageNames: [], categories: ['video'] }), 72 + 22],
    ['unused apps', createToken('Forum'), null],
  ])('stores the daily use of %s', async (name, token, expectedMinutes) => {
    const context = await createContext();
    await measureUsageBeforeFairtime(context, token);
    expect(await loadUsageBefore(context)).toBe(expectedMinutes);
  });

  test('keeps the first measurement', async () => {
    const context = await createContext();
    await measureUsageBeforeFairtime(context, TOKEN);
    await measureUsageBeforeFairtime(context, createToken('Chatter'));
    expect(await loadUsageBefore(context)).toBe(120);
  });

  test('limits the figure to the minutes of a day', async () => {
    const dailyAverages = { [getPackageName('Clips')]: 900, [getPackageName('Feed')]: 900 };
    const context = await createContext({ getDailyAverages: async () => dailyAverages });
    await measureUsageBeforeFairtime(context, TOKEN);
    expect(await loadUsageBefore(context)).toBe(1440);
  });

  test('stores nothing on a platform that hides app usage', async () => {
    const context = await createContext({ capabilities: { reportsAppUsage: false } });
    await measureUsageBeforeFairtime(context, TOKEN);
    expect(await loadUsageBefore(context)).toBeNull();
  });

  test.each(['getDailyAverages', 'listApps'])('resolves when %s fails', async (methodName) => {
    const context = await createContext({
      [methodName]: () => Promise.reject(new Error('Failed')),
    });
    await expect(measureUsageBeforeFairtime(context, TOKEN)).resolves.toBeUndefined();
  });

  test('resolves within 3 seconds when the usage read hangs', async () => {
    const context = await createContext({ getDailyAverages: () => new Promise(() => {}) });
    jest.useFakeTimers();
    const onResolved = jest.fn();
    measureUsageBeforeFairtime(context, TOKEN).then(onResolved);
    await jest.advanceTimersByTimeAsync(3000);
    expect(onResolved).toHaveBeenCalled();
  });
});

describe('saveUsageBeforeFairtime', () => {
  test.each([90, null])('replaces the measurement with %s', async (minutes) => {
    const context = await createContext();
    await measureUsageBeforeFairtime(context, TOKEN);
    await saveUsageBeforeFairtime(context, minutes);
    expect(await loadUsageBefore(context)).toBe(minutes);
  });

  test('does not dismiss the prompt when an unknown figure is saved again', async () => {
    const context = await createContext();
    await saveUsageBeforeFairtime(context, null);
    expect((await loadSnapshot(context)).dismissalDates).toEqual({});
  });

  test.each([0, 1441, 12.5, NaN, undefined])('rejects %s', async (minutes) => {
    const context = await createContext();
    await expect(saveUsageBeforeFairtime(context, minutes)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});
