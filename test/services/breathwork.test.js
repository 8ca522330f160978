import { MINUTE_MS } from '../../src/domain/dates';
import {
  abandonBreathwork,
  completeBreathwork,
  startBreathwork,
} from '../../src/services/earning/breathworkService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { loadSourceState, queryAmounts, queryBalance } from '../support/storedData';
import {
  advanceMinutes,
  completeBreathworkSession,
  openAfterDays,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createFreeUser());
});

async function loadOptionCredits() {
  const { breathworkOptions } = await loadSnapshot(context);
  return Object.fromEntries(
    breathworkOptions.map(({ lengthMin, credits }) => [lengthMin, credits]),
  );
}

test.each([
  [3, 28],
  [5, 60],
  [10, 90],
])('a first session of %d min pays the %d Credits shown before it', async (lengthMin, expected) => {
  expect((await loadOptionCredits())[lengthMin]).toBe(expected);
  expect(await completeBreathworkSession(context, lengthMin)).toBe(expected);
});

test("a second session pays the increase for the day's minutes", async () => {
  await completeBreathworkSession(context, 3);
  await completeBreathworkSession(context, 3);
  expect(queryAmounts(context, "sourceId = 'breathwork'")).toEqual([28, 48]);
});

test('the amounts shown include a rule that the session would meet', async () => {
  await saveTestRule(context, { sourceId: 'breathwork', threshold: 5 });
  expect(await loadOptionCredits()).toEqual({ 3: 28, 5: 75, 10: 105 });
});

test('a session pays nothing while the source is off', async () => {
  await setSourceEnabled(context, 'breathwork', false);
  expect(await loadOptionCredits()).toEqual({ 3: 0, 5: 0, 10: 0 });
  expect(await completeBreathworkSession(context, 5)).toBe(0);
});

test('days with a session set the baseline, and days without one do not', async () => {
  for (const lengthMin of [3, 5, 5]) {
    await completeBreathworkSession(context, lengthMin);
    await openAfterDays(context, 2);
  }
  expect((await loadSourceState(context, 'breathwork')).baseline).toBe(5);
});

test('a session across midnight earns on the date it ends', async () => {
  ({ context } = await createFreeUser({ nowMs: new Date(2027, 0, 10, 23, 58).getTime() }));
  await completeBreathworkSession(context, 5);
  expect(queryAmounts(context, "date = '2027-01-11'")).toEqual([60]);
});

test('an unsupported length is refused', () => {
  expect(() => startBreathwork(context, 1)).toThrow('Unsupported lengthMin: 1');
});

describe('a running 5-minute session', () => {
  let session;

  beforeEach(() => {
    session = startBreathwork(context, 5);
  });

  test('adds no minutes to the day when it is left early', async () => {
    advanceMinutes(context, 2);
    await abandonBreathwork(context, session);
    expect(await completeBreathworkSession(context, 3)).toBe(28);
  });

  test('is not finished by setting the clock forward', async () => {
    shiftWallClock(context, { minutes: 5 });
    await expect(completeBreathwork(context, session)).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test('pays once when it is completed twice', async () => {
    advanceMinutes(context, 5);
    await completeBreathwork(context, session);
    await completeBreathwork(context, session);
    expect(queryBalance(context)).toBe(10 + 60);
  });

  test('writes one mindful session when it is completed twice', async () => {
    advanceMinutes(context, 5);
    await completeBreathwork(context, session);
    await completeBreathwork(context, session);
    expect(state.health.mindfulSessions).toEqual([
      { start: session.startAt, end: session.startAt + 5 * MINUTE_MS },
    ]);
  });
});

test('a session pays without health access', async () => {
  state.health.status = 'denied';
  expect(await completeBreathworkSession(context, 5)).toBe(60);
});

test('a session pays when the mindful write fails', async () => {
  jest.spyOn(context.healthSource, 'writeMindful').mockRejectedValue(new Error('Write failed'));
  expect(await completeBreathworkSession(context, 5)).toBe(60);
});
