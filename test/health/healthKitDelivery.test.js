import { createClockState, createFakeClock } from '../../dev/fakes/fakeClock';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createHealthKitDevice } from './healthDevices';
import { TYPE_BY_KIND } from './healthKitObjects';
import { createDateRanges, parseTime, TODAY } from './healthSamples';
import { waitForever } from './simulatorSupport';

let clock;
let device;
let healthSource;
let task;

beforeEach(() => {
  clock = createFakeClock(createClockState(parseTime('12:00')));
  device = createHealthKitDevice({ clock });
  healthSource = device.healthSource;
  task = jest.fn(async () => {});
});

function recordActivity(kind = 'steps') {
  const endMs = clock.getNowMs();
  device.recordSample({ kind, startMs: endMs - MINUTE_MS, endMs, quantity: 100 });
  return device.runDueDeliveries();
}

describe('before access was requested', () => {
  test('subscribing makes no library call', async () => {
    await healthSource.subscribeBackgroundDelivery(task);
    expect(device.state.callCount).toBe(0);
  });

  test('setting the kinds observes no type', async () => {
    await healthSource.setBackgroundKinds(['steps']);
    expect(device.state.observedTypes).toEqual([]);
  });
});

describe('with steps and workouts observed', () => {
  beforeEach(async () => {
    await healthSource.subscribeBackgroundDelivery(task);
    await healthSource.requestAccess();
    await healthSource.setBackgroundKinds(['steps', 'workout']);
    await device.runDueDeliveries();
    clock.advance(HOUR_MS);
    device.state.isInForeground = false;
  });

  test('a new sample runs the task', async () => {
    await recordActivity();
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('a sample of another kind does not run it', async () => {
    await recordActivity('sleep');
    expect(task).not.toHaveBeenCalled();
  });

  test('a sample in the foreground does not run it', async () => {
    device.state.isInForeground = true;
    await recordActivity();
    expect(task).not.toHaveBeenCalled();
  });

  test('a cold launch runs it for the event that the library queued', async () => {
    await device.createSource().subscribeBackgroundDelivery(task);
    await device.runDueDeliveries();
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('simultaneous changes of two types run it once', async () => {
    device.recordSample({
      kind: 'workout',
      startMs: parseTime('12:00'),
      endMs: parseTime('12:30'),
    });
    await recordActivity();
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('workouts run it without an hourly limit', async () => {
    await recordActivity('workout');
    await recordActivity('workout');
    expect(task).toHaveBeenCalledTimes(2);
  });

  test.each([
    [59, 1],
    [60, 2],
  ])('steps %i minutes apart run it %i times', async (minutes, expectedCount) => {
    await recordActivity();
    clock.advance(minutes * MINUTE_MS);
    await recordActivity();
    expect(task).toHaveBeenCalledTimes(expectedCount);
  });

  test('a sample on a locked phone runs it only after the unlock', async () => {
    device.state.isLocked = true;
    await recordActivity();
    expect(task).not.toHaveBeenCalled();
    device.state.isLocked = false;
    await device.runDueDeliveries();
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('a failed task is logged', async () => {
    const error = new Error('Task failed');
    task.mockRejectedValueOnce(error);
    await recordActivity();
    expect(device.loggedErrors).toEqual([error]);
  });

  test("an observer's error is logged", async () => {
    device.state.observerErrorMessage = 'Authorization not determined';
    await recordActivity();
    expect(device.loggedErrors).toEqual([new Error('Authorization not determined')]);
  });

  test('a task that never resolves does not block a change of kinds', async () => {
    task.mockImplementation(waitForever);
    recordActivity();
    await healthSource.setBackgroundKinds(['sleep']);
    expect(device.state.observedTypes).toEqual([TYPE_BY_KIND.sleep]);
  });

  test('the same kinds in a new process make no library call', async () => {
    device.state.callCount = 0;
    await device.createSource().setBackgroundKinds(['workout', 'steps']);
    expect(device.state.callCount).toBe(0);
  });

  test('a kind that stays observed keeps running the task after a change', async () => {
    await healthSource.setBackgroundKinds(['steps']);
    await device.runDueDeliveries();
    task.mockClear();
    await recordActivity();
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('no kinds stop HealthKit from waking the app', async () => {
    await healthSource.setBackgroundKinds([]);
    expect(device.state.frequencyByType).toEqual({});
  });

  test("no kinds stop the library's observers", async () => {
    await healthSource.setBackgroundKinds([]);
    expect(device.state.observedTypes).toEqual([]);
  });

  test('no kinds leave nothing to subscribe to in a new process', async () => {
    await healthSource.setBackgroundKinds([]);
    device.state.callCount = 0;
    await device.createSource().subscribeBackgroundDelivery(task);
    expect(device.state.callCount).toBe(0);
  });

  test('the earlier kinds are configured again after a failed change', async () => {
    jest.spyOn(device.library, 'configureBackgroundTypes').mockRejectedValueOnce(new Error('Busy'));
    await expect(healthSource.setBackgroundKinds(['sleep'])).rejects.toThrow('Busy');
    await healthSource.setBackgroundKinds(['steps', 'workout']);
    expect(device.state.observedTypes).toEqual([TYPE_BY_KIND.steps, TYPE_BY_KIND.workout]);
  });
});

describe('on a locked phone', () => {
  beforeEach(async () => {
    await healthSource.requestAccess();
    device.state.isLocked = true;
  });

  test.each(Object.keys(TYPE_BY_KIND))('a read of %s rejects', async (kind) => {
    await expect(healthSource.readDays(kind, createDateRanges(TODAY))).rejects.toThrow('Code=6');
  });

  test('access stays granted', async () => {
    expect((await healthSource.getAccessStatus()).status).toBe('granted');
  });
});

describe('Background App Refresh', () => {
  test('is reported when it is off', async () => {
    device.state.isBackgroundRefreshOn = false;
    expect(await healthSource.getBackgroundStatus()).toBe('refreshDisabled');
  });

  test.each([
    [false, ['app-settings:']],
    [true, []],
  ])('set to %s makes a request open %j', async (isOn, expectedUrls) => {
    device.state.isBackgroundRefreshOn = isOn;
    await healthSource.requestBackgroundAccess();
    expect(device.openedUrls).toEqual(expectedUrls);
  });
});
