import { createClockState, createFakeClock } from '../../dev/fakes/fakeClock';
import { MINUTE_MS } from '../../src/domain/dates';
import { createHealthConnectDevice } from './healthDevices';
import { createDateRanges, parseTime, TODAY } from './healthSamples';

const BACKGROUND_READ_QUOTA = 1000;

let clock;
let device;
let healthSource;

beforeEach(() => {
  clock = createFakeClock(createClockState(parseTime('20:00')));
  device = createHealthConnectDevice({ clock });
  healthSource = device.healthSource;
  device.addSample({ kind: 'steps', date: TODAY, value: 500 });
});

function readToday(kind = 'steps') {
  return healthSource.readDays(kind, createDateRanges(TODAY));
}

describe('in the background with the permission', () => {
  beforeEach(async () => {
    await healthSource.requestAccess();
    device.state.isInForeground = false;
  });

  test('a new process reads the records', async () => {
    healthSource = device.createSource();
    expect(await readToday()).toMatchObject([{ value: 500 }]);
  });

  test('an empty read is a date without data', async () => {
    expect(await readToday('sleep')).toMatchObject([{ value: null }]);
  });

  describe('after the quota is used up', () => {
    beforeEach(() => {
      const read = { timeMs: clock.getNowMs(), isInForeground: false };
      device.state.reads = Array(BACKGROUND_READ_QUOTA).fill(read);
    });

    test('a read rejects', async () => {
      await expect(readToday()).rejects.toThrow('quota');
    });

    test('a read succeeds 15 minutes later', async () => {
      clock.advance(15 * MINUTE_MS);
      expect(await readToday()).toMatchObject([{ value: 500 }]);
    });
  });
});

describe('without the background permission', () => {
  beforeEach(async () => {
    device.state.deniedTypes = ['BackgroundAccessPermission'];
    await healthSource.requestAccess();
  });

  test('the status is permissionOff', async () => {
    expect(await healthSource.getBackgroundStatus()).toBe('permissionOff');
  });

  test('an empty foreground read is a date without data', async () => {
    expect(await readToday('sleep')).toMatchObject([{ value: null }]);
  });

  test.each([
    ['empty', false],
    ['refused', true],
  ])('a background read that is %s rejects', async (_, rejectsBackgroundReads) => {
    Object.assign(device.state, { isInForeground: false, rejectsBackgroundReads });
    await expect(readToday()).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
  });

  test.each([
    ['leaves', true],
    ['enters', false],
  ])('an empty read rejects if the app %s the foreground meanwhile', async (_, isInForeground) => {
    device.state.isInForeground = isInForeground;
    jest.spyOn(device.library, 'readRecords').mockImplementation(async () => {
      device.state.isInForeground = !isInForeground;
      return { records: [], pageToken: null };
    });
    await expect(readToday()).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
  });

  describe('after an accepted request', () => {
    beforeEach(() => {
      device.state.deniedTypes = [];
      return healthSource.requestBackgroundAccess();
    });

    test('the status is available', async () => {
      expect(await healthSource.getBackgroundStatus()).toBe('available');
    });

    test('the settings stay closed', () => {
      expect(device.state.settingsOpenCount).toBe(0);
    });
  });

  test('a request that grants nothing opens the settings', async () => {
    device.state.showsPrompt = false;
    await healthSource.requestBackgroundAccess();
    expect(device.state.settingsOpenCount).toBe(1);
  });
});

describe('where Health Connect has no background reads', () => {
  beforeEach(async () => {
    device.state.supportsBackgroundReads = false;
    await healthSource.requestAccess();
  });

  test('the status is unsupported', async () => {
    expect(await healthSource.getBackgroundStatus()).toBe('unsupported');
  });

  test('a request opens no settings', async () => {
    await healthSource.requestBackgroundAccess();
    expect(device.state.settingsOpenCount).toBe(0);
  });
});
