import { DAY_MS, getTimestampMs, HOUR_MS } from '../../src/domain/dates';
import { listDateRanges } from '../../src/services/earning/calendarTransactions';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { queryBalance, queryGrantDates } from '../support/storedData';
import {
  addSteps,
  advanceMinutes,
  completeBreathworkSession,
  openAfterDays,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

// The user installs on Sunday, 10 January 2027 at 09:00 in New York.

let context;

beforeEach(async () => {
  ({ context } = await createFreeUser());
});

function openAfterClockChange(change) {
  shiftWallClock(context, change);
  return handleAppOpen(context);
}

function openAfterHours(hourCount) {
  advanceMinutes(context, hourCount * 60);
  return handleAppOpen(context);
}

const loadIsTodayOpen = async () => (await loadSnapshot(context)).isTodayOpen;

describe('a forward change', () => {
  test('grants nothing', async () => {
    await openAfterClockChange({ days: 7 });
    expect(queryGrantDates(context)).toEqual(['2027-01-10']);
  });

  test('to just before midnight grants nothing when that midnight passes', async () => {
    await openAfterClockChange({ minutes: 14 * 60 + 59 });
    await openAfterHours(1);
    expect(queryGrantDates(context)).toEqual(['2027-01-10']);
  });

  test('closes no date', async () => {
    await openAfterClockChange({ days: 7 });
    await openAfterClockChange({ days: -7 });
    expect(await completeBreathworkSession(context, 5)).toBe(60);
  });

  test('costs no grant once it is corrected', async () => {
    await openAfterClockChange({ days: 7 });
    await openAfterClockChange({ days: -7 });
    await openAfterDays(context, 1);
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-11']);
  });

  test('does not grant its date again when that date arrives', async () => {
    await openAfterClockChange({ days: 30 });
    await openAfterHours(16);
    await openAfterClockChange({ days: -30 });
    await openAfterDays(context, 30);
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-02-10']);
  });
});

describe('a backward change', () => {
  test('followed by a step forward each day pays nothing', async () => {
    ({ context } = await createProUser(['steps']));
    for (let dayOffset = -60; dayOffset < 0; dayOffset += 1) addSteps(context, 9000, dayOffset);
    await openAfterClockChange({ days: -60 });
    for (let index = 0; index < 60; index += 1) await openAfterClockChange({ days: 1 });
    expect(queryBalance(context)).toBe(10);
  });

  test.each([
    [23, false],
    [24, true],
  ])('kept for %d hours leaves isTodayOpen=%s', async (hourCount, expected) => {
    await openAfterClockChange({ days: -60 });
    await openAfterHours(hourCount);
    expect(await loadIsTodayOpen()).toBe(expected);
  });

  test('names the time at which earning resumes', async () => {
    await openAfterClockChange({ days: -60 });
    expect((await loadSnapshot(context)).earningResumesAt).toBe(context.clock.getNowMs() + DAY_MS);
  });

  test('starts the wait again when the clock is changed again', async () => {
    await openAfterClockChange({ days: -60 });
    await openAfterHours(23);
    await openAfterClockChange({ days: 1 });
    await openAfterHours(2);
    expect(await loadIsTodayOpen()).toBe(false);
  });

  test('that was accepted does not open the following dates to further changes', async () => {
    await openAfterClockChange({ days: -60 });
    await openAfterHours(24);
    await openAfterClockChange({ days: 1 });
    expect(await loadIsTodayOpen()).toBe(false);
  });

  test('keeps its wait when network time corrects the clock by seconds', async () => {
    await openAfterClockChange({ days: -60 });
    await openAfterHours(23);
    await openAfterClockChange({ minutes: 0.5 });
    await openAfterHours(1);
    expect(await loadIsTodayOpen()).toBe(true);
  });

  test('that was just accepted does not shorten the wait of one made with a reboot', async () => {
    await openAfterClockChange({ days: -60 });
    advanceMinutes(context, 24 * 60);
    await completeBreathworkSession(context, 5);
    context.clock.reboot();
    await openAfterClockChange({ days: -5 });
    expect(await loadIsTodayOpen()).toBe(false);
  });

  test('with a reboot still has to wait', async () => {
    context.clock.reboot();
    await openAfterClockChange({ days: -60 });
    expect(await loadIsTodayOpen()).toBe(false);
  });

  test('keeps the time already waited across a reboot', async () => {
    await openAfterClockChange({ days: -60 });
    await openAfterHours(14);
    context.clock.reboot();
    await openAfterHours(10);
    expect(await loadIsTodayOpen()).toBe(true);
  });
});

test.each([
  ['ahead', 2028, -365],
  ['behind', 2026, 365],
])('grants continue after an installation a year %s', async (_, year, days) => {
  ({ context } = await createFreeUser({ nowMs: new Date(year, 0, 10, 9).getTime() }));
  await openAfterClockChange({ days });
  await openAfterDays(context, 1);
  await openAfterDays(context, 1);
  expect(queryGrantDates(context)).toEqual([`${year}-01-10`, '2027-01-11', '2027-01-12']);
});

test('a reboot does not delay the next grant', async () => {
  advanceMinutes(context, 16 * 60);
  context.clock.reboot();
  await handleAppOpen(context);
  expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-11']);
});

describe('travel', () => {
  const NEW_YORK_MIDNIGHT_MS = Date.parse('2027-01-11T05:00Z');
  const loadRanges = () =>
    context.database.read((connection) => listDateRanges(connection, ['2027-01-10', '2027-01-11']));

  test('starts the next date where the previous one ended', async () => {
    context.clock.setUtcOffset(HOUR_MS);
    await openAfterHours(18);
    expect(await loadRanges()).toMatchObject([
      { endMs: NEW_YORK_MIDNIGHT_MS },
      { startMs: NEW_YORK_MIDNIGHT_MS, endMs: Date.parse('2027-01-11T23:00Z') },
    ]);
  });

  test('to the west ends the date at the new midnight', async () => {
    context.clock.setUtcOffset(-8 * HOUR_MS);
    await openAfterHours(6);
    expect((await loadRanges())[0].endMs).toBe(NEW_YORK_MIDNIGHT_MS + 3 * HOUR_MS);
  });

  test('into the next date starts that date no later than now', async () => {
    context.clock.setUtcOffset(HOUR_MS);
    await openAfterHours(11);
    expect((await loadRanges())[1].startMs).toBe(getTimestampMs('2027-01-11'));
  });

  test('to the west grants nothing at the old midnight', async () => {
    context.clock.setUtcOffset(-8 * HOUR_MS);
    await openAfterHours(16);
    expect(queryGrantDates(context)).toEqual(['2027-01-10']);
  });

  test('into the next date keeps the time up to the last reading on the earlier date', async () => {
    await openAfterHours(11);
    await completeBreathworkSession(context, 5);
    const readAt = context.clock.getNowMs();
    context.clock.setUtcOffset(HOUR_MS);
    await openAfterHours(1);
    expect((await loadRanges())[1].startMs).toBe(readAt);
  });

  test('over the date line leaves the skipped date an empty range', async () => {
    context.clock.setUtcOffset(-11 * HOUR_MS);
    await openAfterHours(0);
    context.clock.setUtcOffset(14 * HOUR_MS);
    await openAfterHours(22);
    const [, { startMs, endMs }] = await loadRanges();
    expect(endMs).toBe(startMs);
  });

  test('to the west into a date without a run does not reopen it', async () => {
    await openAfterHours(40);
    context.clock.setUtcOffset(-10 * HOUR_MS);
    expect(await completeBreathworkSession(context, 5)).toBe(0);
  });
});
