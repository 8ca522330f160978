import { MINUTE_MS } from '../../src/domain/dates';
import { proposeDailyLimit } from '../../src/domain/unlockPolicy';
import { evaluatePolicy, NIGHT, WORK } from '../support/unlockPolicy';

const WAITED = { waitedMs: 30_000 };

/** Returns a local time, counting `dayOffset` from Monday, 11 January 2027. */
function getTimeMs(time, dayOffset = 0) {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2027, 0, 11 + dayOffset, hour, minute).getTime();
}

/** Returns the inputs at `time` for a limit of 60 minutes and Night. */
function createInputs(time, unlockedMinutes, changes) {
  return {
    nowMs: getTimeMs(time),
    dailyLimitMin: 60,
    blockedPeriods: [NIGHT],
    unlocks: [{ minutes: unlockedMinutes, isEmergency: false }],
    ...changes,
  };
}

describe('with a limit of 60 min and Night', () => {
  const VECTORS = [
    { time: '18:15', unlocked: 35, remainingMin: 0, maxMinutes: 25, code: 'DAILY_LIMIT' },
    { time: '22:38', unlocked: 0, remainingMin: 0, maxMinutes: 20, code: 'BLOCKED_PERIOD' },
    { time: '22:57', unlocked: 0, remainingMin: 0, maxMinutes: 0, code: 'BLOCKED_PERIOD' },
    { time: '22:30', unlocked: 20, remainingMin: 20, maxMinutes: 10, code: 'BLOCKED_PERIOD' },
    { time: '00:10', unlocked: 0, remainingMin: 0, maxMinutes: 0, code: 'BLOCKED_PERIOD' },
    { time: '12:00', unlocked: 3, remainingMin: 0, maxMinutes: 55, code: 'DAILY_LIMIT' },
  ];

  describe.each(VECTORS)('at $time with $unlocked min unlocked', (vector) => {
    const { time, unlocked, remainingMin, maxMinutes, code } = vector;
    const evaluateVector = (minutes) =>
      evaluatePolicy(
        createInputs(time, unlocked, { remainingMs: remainingMin * MINUTE_MS }),
        minutes,
      );

    test(`the longest purchase is ${maxMinutes} min`, () => {
      expect(evaluateVector().maxMinutes).toBe(maxMinutes);
    });

    test(`one step more is refused with ${code}`, () => {
      expect(evaluateVector(maxMinutes + 5).refusal).toEqual({ code });
    });
  });

  test('the longest purchase itself is accepted', () => {
    expect(evaluatePolicy(createInputs('18:15', 35), 25).refusal).toBeNull();
  });

  test('the suggested duration stays within what is left', () => {
    expect(evaluatePolicy(createInputs('18:15', 50)).minutes).toBe(5);
  });

  test('a limit is named before missing Credits', () => {
    const { refusal } = evaluatePolicy(createInputs('18:15', 35, { balance: 0 }), 30);
    expect(refusal).toEqual({ code: 'DAILY_LIMIT' });
  });
});

describe('the end of a refusal', () => {
  test('is midnight for the daily limit', () => {
    const policy = evaluatePolicy(createInputs('18:00', 60, { blockedPeriods: [] }));
    expect(policy.limitEndMs).toBe(getTimeMs('00:00', 1));
  });

  test('is the end of a period that covers the reset of the daily limit', () => {
    expect(evaluatePolicy(createInputs('18:00', 60)).limitEndMs).toBe(getTimeMs('07:00', 1));
  });

  test('is that of the daily limit when it outlasts the active period', () => {
    const policy = evaluatePolicy(createInputs('10:00', 60, { blockedPeriods: [WORK] }));
    expect(policy).toMatchObject({ limitCode: 'DAILY_LIMIT', limitEndMs: getTimeMs('00:00', 1) });
  });

  test('is that of the active period when it outlasts the daily limit', () => {
    expect(evaluatePolicy(createInputs('23:30', 60)).limitCode).toBe('BLOCKED_PERIOD');
  });
});

describe('without a binding limit', () => {
  test.each([
    ['no limit', { dailyLimitMin: null, blockedPeriods: [] }],
    ['a distant limit', { dailyLimitMin: 720 }],
  ])('%s allows 240 min', (_, changes) => {
    expect(evaluatePolicy(createInputs('12:00', 0, changes))).toMatchObject({
      maxMinutes: 240,
      limitCode: null,
    });
  });
});

describe('an emergency unlock', () => {
  const usedUnlocks = [{ minutes: 0, isEmergency: true }];

  test.each([
    ['in a period', '00:10', 0],
    ['under 5 min before a period', '22:57', 0],
    ['with under 5 min of the limit left', '12:00', 56],
  ])('is accepted %s', (_, time, unlocked) => {
    expect(evaluatePolicy(createInputs(time, unlocked), 5, WAITED).refusal).toBeNull();
  });

  test('costs the normal price', () => {
    const inputs = createInputs('00:10', 0, { creditsPerMinute: 1.5 });
    expect(evaluatePolicy(inputs, 5, WAITED).cost).toBe(8);
  });

  test.each([
    ['while a normal purchase is possible', '12:00', {}, 5, WAITED, 'EMERGENCY_UNAVAILABLE'],
    ['twice on a date', '00:10', { unlocks: usedUnlocks }, 5, WAITED, 'EMERGENCY_UNAVAILABLE'],
    ['before the wait ends', '00:10', {}, 5, { waitedMs: 29_999 }, 'EMERGENCY_TOO_EARLY'],
    ['without a measured wait', '00:10', {}, 5, { waitedMs: NaN }, 'EMERGENCY_TOO_EARLY'],
    ['for more than 5 min', '00:10', {}, 10, WAITED, 'INVALID_INPUT'],
    ['without the Credits', '00:10', { balance: 4 }, 5, WAITED, 'INSUFFICIENT_CREDITS'],
  ])('is refused %s', (_, time, changes, minutes, emergency, code) => {
    const { refusal } = evaluatePolicy(createInputs(time, 0, changes), minutes, emergency);
    expect(refusal).toEqual({ code });
  });
});

test.each([
  ['noAccess', 'SCREEN_TIME_DENIED'],
  ['noSelection', 'EMPTY_SELECTION'],
  ['selectionVoided', 'SELECTION_VOIDED'],
  ['appsUninstalled', 'APPS_UNINSTALLED'],
  ['shieldFailed', 'SHIELD_FAILED'],
])('lock status %s refuses a purchase with %s', (status, code) => {
  expect(evaluatePolicy({ lockState: { status } }, 5).refusal).toEqual({ code });
});

test.each([
  [60, 60],
  [47, 45],
])('a target of %d min proposes a limit of %d', (dailyUnlockTargetMin, expected) => {
  expect(proposeDailyLimit({ dailyUnlockTargetMin })).toBe(expected);
});
