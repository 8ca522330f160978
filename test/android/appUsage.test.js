import { createToken } from '../../dev/fakes/fakeScreenTime';
import { getPackageName } from '../../dev/fakes/installedApps';
import { EVENT_TYPES } from '../../src/adapters/android/foregroundIntervals';
import { getDayBounds, listDatesBefore } from '../../src/domain/dates';
import { serializeSelection } from '../../src/domain/selectionToken';
import { createSimulatedPhone } from './simulatedPhone';

const TODAY = '2027-01-10';
const TODAY_RANGE = getDayBounds(TODAY);
const BOOKS_TOKEN = createToken('Books');
const BOOKS_PACKAGE = getPackageName('Books');

let phone;
let screenTime;

const parseTime = (dateTime) => new Date(dateTime).getTime();

function createInterval(startTime, endTime) {
  return { startMs: parseTime(`${TODAY}T${startTime}`), endMs: parseTime(`${TODAY}T${endTime}`) };
}

async function runAppAt(dateTime, appLabel, minutes) {
  await phone.advanceTo(parseTime(dateTime));
  await phone.runApp(appLabel, minutes);
}

async function listBooksIntervals() {
  const { apps } = await screenTime.listAppUsage(BOOKS_TOKEN, TODAY_RANGE);
  return apps[0].intervals;
}

beforeEach(() => {
  phone = createSimulatedPhone(parseTime('2026-12-20T12:00'));
  screenTime = phone.screenTime;
});

describe('listAppUsage', () => {
  test('lists the intervals of each selected app', async () => {
    await runAppAt(`${TODAY}T08:00`, 'Books', 10);
    await phone.runApp('Clips', 5);
    await phone.runApp('Lingo', 5);
    const { apps } = await screenTime.listAppUsage(createToken('Books', 'Lingo'), TODAY_RANGE);
    expect(apps).toEqual([
      { packageName: BOOKS_PACKAGE, label: 'Books', intervals: [createInterval('08:00', '08:10')] },
      {
        packageName: getPackageName('Lingo'),
        label: 'Lingo',
        intervals: [createInterval('08:15', '08:20')],
      },
    ]);
  });

  test('includes the apps of a selected category', async () => {
    const token = serializeSelection({ packageNames: [], categories: ['video'] });
    const { apps } = await screenTime.listAppUsage(token, TODAY_RANGE);
    expect(apps.map(({ label }) => label)).toEqual(['Clips', 'Streamly']);
  });

  test('clips an interval that began before the range', async () => {
    await runAppAt('2027-01-09T23:50', 'Books', 25);
    await phone.advanceMinutes(1);
    expect(await listBooksIntervals()).toEqual([createInterval('00:00', '00:15')]);
  });

  test('ends an open interval now', async () => {
    const { startMs, endMs } = createInterval('08:00', '08:07');
    phone.system.events.push({
      type: EVENT_TYPES.resumed,
      timestampMs: startMs,
      packageName: BOOKS_PACKAGE,
      className: 'Main',
    });
    await phone.advanceTo(endMs);
    expect(await listBooksIntervals()).toEqual([{ startMs, endMs }]);
  });

  test('merges consecutive intervals of one app', async () => {
    await runAppAt(`${TODAY}T08:00`, 'Books', 10);
    await phone.runApp('Books', 5);
    expect(await listBooksIntervals()).toEqual([createInterval('08:00', '08:15')]);
  });

  test('reports the first event that the system still keeps', async () => {
    await runAppAt('2026-12-30T08:00', 'Clips', 5);
    await runAppAt('2027-01-05T08:00', 'Clips', 5);
    await phone.advanceTo(parseTime(`${TODAY}T12:00`));
    const range = { ...TODAY_RANGE, startMs: getDayBounds('2026-12-27').startMs };
    const { firstEventMs } = await screenTime.listAppUsage(BOOKS_TOKEN, range);
    expect(firstEventMs).toBe(parseTime('2027-01-05T08:00'));
  });

  test('has no first event without events', async () => {
    await phone.advanceTo(parseTime(`${TODAY}T12:00`));
    expect((await screenTime.listAppUsage(BOOKS_TOKEN, TODAY_RANGE)).firstEventMs).toBeNull();
  });

  test('is null without access', async () => {
    phone.revokeAccess();
    expect(await screenTime.listAppUsage(BOOKS_TOKEN, TODAY_RANGE)).toBeNull();
  });

  test('queries one range once for several sources', async () => {
    const queryEvents = jest.spyOn(phone.nativeModule, 'queryEvents');
    await screenTime.listAppUsage(BOOKS_TOKEN, TODAY_RANGE);
    await screenTime.listAppUsage(createToken('Lingo'), TODAY_RANGE);
    expect(queryEvents).toHaveBeenCalledTimes(1);
  });

  test('queries again after a failure', async () => {
    await runAppAt(`${TODAY}T08:00`, 'Books', 10);
    jest.spyOn(phone.nativeModule, 'queryEvents').mockRejectedValueOnce(new Error('Binder died'));
    await expect(listBooksIntervals()).rejects.toThrow('Binder died');
    expect(await listBooksIntervals()).toHaveLength(1);
  });

  test('does not wait for the hung query of an earlier refresh', async () => {
    await runAppAt(`${TODAY}T08:00`, 'Books', 10);
    await new Promise((resolveQueryStart) => {
      jest.spyOn(phone.nativeModule, 'queryEvents').mockImplementationOnce(() => {
        resolveQueryStart();
        return new Promise(() => {});
      });
      listBooksIntervals();
    });
    await screenTime.trackUsage([]);
    expect(await listBooksIntervals()).toHaveLength(1);
  });
});

describe('getDailyAverages', () => {
  async function readEveryEvening(dayCount, minutes) {
    for (const date of listDatesBefore(TODAY, dayCount))
      await runAppAt(`${date}T20:00`, 'Books', minutes);
  }

  test('leaves out today', async () => {
    await readEveryEvening(14, 30);
    await runAppAt(`${TODAY}T08:00`, 'Books', 120);
    expect(await screenTime.getDailyAverages()).toEqual({ [BOOKS_PACKAGE]: 30 });
  });

  test('averages over the whole days after the first event', async () => {
    await runAppAt('2027-01-07T20:00', 'Books', 100);
    await runAppAt('2027-01-08T20:00', 'Books', 40);
    await phone.advanceTo(parseTime(`${TODAY}T12:00`));
    expect(await screenTime.getDailyAverages()).toEqual({ [BOOKS_PACKAGE]: 20 });
  });

  test('is empty without one whole day of events', async () => {
    await readEveryEvening(1, 30);
    await phone.advanceTo(parseTime(`${TODAY}T12:00`));
    expect(await screenTime.getDailyAverages()).toEqual({});
  });

  test('is empty without access', async () => {
    await readEveryEvening(5, 30);
    phone.system.permissions.overlay = false;
    expect(await screenTime.getDailyAverages()).toEqual({});
  });
});
