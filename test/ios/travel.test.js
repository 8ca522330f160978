import { HOUR_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { startUnlock } from './support/startUnlock';

// `setUtcOffset` changes the system's zone only. The engine stays in New York, as Hermes does.
const DESTINATIONS = [
  ['three hours west', -8 * HOUR_MS],
  ['one hour east', -4 * HOUR_MS],
  ['six hours east', HOUR_MS],
  ['to a zone with a 45-minute offset', 5.75 * HOUR_MS],
];
let iphone;

beforeEach(() => {
  iphone = createSimulatedIphone(Date.parse('2027-01-10T12:00:00-05:00'));
});

describe.each([
  ['follows', false],
  ['ignores', true],
])("if iOS %s a schedule's UTC offset", (_, isScheduleZoneIgnored) => {
  beforeEach(() => {
    iphone.system.isScheduleZoneIgnored = isScheduleZoneIgnored;
  });

  test.each(DESTINATIONS)('an unlock after flying %s ends on time', async (_name, utcOffsetMs) => {
    iphone.clock.setUtcOffset(utcOffsetMs);
    await startUnlock(iphone, 15);
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
  });

  test.each(DESTINATIONS)(
    'an unlock ends on time after flying %s and opening Fairtime',
    async (_name, utcOffsetMs) => {
      const endAt = await startUnlock(iphone, 15);
      iphone.clock.setUtcOffset(utcOffsetMs);
      await iphone.screenTime.scheduleEnd(endAt, iphone.createToken('Clips'));
      expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
    },
  );

  test.each(DESTINATIONS)(
    'flying %s with Fairtime closed gives no more than the minutes bought',
    async (_name, utcOffsetMs) => {
      await startUnlock(iphone, 15);
      iphone.clock.setUtcOffset(utcOffsetMs);
      expect(iphone.measureSecondsUntilShielded('Clips', 'Clips')).toBe(15 * 60);
    },
  );

  test.each([
    ['into the start of daylight saving', '2027-03-14T01:45:00-05:00'],
    ['into the first repeated hour', '2027-11-07T00:50:00-04:00'],
    ['into the second repeated hour', '2027-11-07T01:50:00-04:00'],
  ])('an unlock %s ends on time', async (_name, startTime) => {
    iphone.clock.setWallTime(Date.parse(startTime));
    await startUnlock(iphone, 30);
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(30 * 60);
  });
});

test.each(DESTINATIONS)('the UTC offset keeps the end while flying %s', async (_, utcOffsetMs) => {
  await startUnlock(iphone, 15);
  iphone.clock.setUtcOffset(utcOffsetMs);
  expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
});

test.each([
  ['Buddhist', 543],
  ['Japanese', -2018],
])('an unlock ends on time in the %s calendar', async (_, calendarYearOffset) => {
  iphone.system.calendarYearOffset = calendarYearOffset;
  await startUnlock(iphone, 15);
  expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
});
