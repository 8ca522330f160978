import { findNextActiveDate } from '../../src/domain/rules';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { deleteRule, setRuleEnabled } from '../../src/services/earning/ruleService';
import { queryAmounts } from '../support/storedData';
import {
  addSteps,
  completeBreathworkSession,
  openAfterDays,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
import { createProUser } from '../support/users';

// No source is enabled, so every Credit earned comes from a rule. Today is a Sunday.

let context;

beforeEach(async () => {
  ({ context } = await createProUser([]));
});

function refreshWithSteps(stepCount) {
  addSteps(context, stepCount);
  return refreshEarnings(context);
}

describe('after 5,000 steps that a deleted rule has paid for', () => {
  beforeEach(async () => {
    await saveTestRule(context);
    await refreshWithSteps(5000);
    await deleteRule(context, 'testRule');
  });

  test.each([-7, -1, 1, 7])(
    'a rule created under a clock moved by %d days pays nothing once it is corrected',
    async (days) => {
      shiftWallClock(context, { days });
      await saveTestRule(context, { id: 'secondRule' });
      shiftWallClock(context, { days: -days });
      expect(await refreshEarnings(context)).toBe(0);
    },
  );

  test('an edit does not make a rule created under a changed clock pay today', async () => {
    shiftWallClock(context, { days: 7 });
    await saveTestRule(context, { id: 'secondRule', threshold: 6000 });
    shiftWallClock(context, { days: -7 });
    await saveTestRule(context, { id: 'secondRule', threshold: 5500 });
    expect(await refreshWithSteps(1000)).toBe(0);
  });

  test('a rule created under a changed clock pays on the next day', async () => {
    shiftWallClock(context, { days: 7 });
    await saveTestRule(context, { id: 'secondRule' });
    shiftWallClock(context, { days: -7 });
    await openAfterDays(context, 1);
    expect(await refreshWithSteps(2000)).toBe(15);
  });
});

describe('after a rule has paid under a clock that was a day ahead', () => {
  beforeEach(async () => {
    await saveTestRule(context);
    shiftWallClock(context, { days: 1 });
    await refreshWithSteps(5000);
    await deleteRule(context, 'testRule');
    shiftWallClock(context, { days: -1 });
    await saveTestRule(context, { id: 'secondRule' });
  });

  test('a new rule does not pay for that date again', async () => {
    expect(await openAfterDays(context, 1)).toBe(0);
  });

  test('a new rule pays today', async () => {
    expect(await refreshWithSteps(2000)).toBe(15);
  });
});

test('a rule that is turned on under a changed clock does not pay for earlier steps', async () => {
  await saveTestRule(context);
  await setRuleEnabled(context, 'testRule', false);
  await refreshWithSteps(5000);
  shiftWallClock(context, { days: 7 });
  await setRuleEnabled(context, 'testRule', true);
  shiftWallClock(context, { days: -7 });
  expect(await refreshEarnings(context)).toBe(0);
});

describe('after a lapse, with two rules for breathwork', () => {
  beforeEach(async () => {
    await saveTestRule(context, { sourceId: 'breathwork', threshold: 3 });
    await saveTestRule(context, { id: 'secondRule', sourceId: 'breathwork', threshold: 5 });
    await openAfterDays(context, 400);
  });

  test('deleting the rule that paid does not make the paused one pay', async () => {
    await completeBreathworkSession(context, 5);
    await deleteRule(context, 'testRule');
    expect(queryAmounts(context, 'ruleId IS NOT NULL')).toEqual([15]);
  });

  test('the paused rule pays nothing for later activity on that date', async () => {
    await completeBreathworkSession(context, 3);
    await deleteRule(context, 'testRule');
    await completeBreathworkSession(context, 3);
    expect(queryAmounts(context, 'ruleId IS NOT NULL')).toEqual([15]);
  });

  test('deleting a rule that has not paid starts the paused one today', async () => {
    await deleteRule(context, 'testRule');
    await completeBreathworkSession(context, 5);
    expect(queryAmounts(context, "ruleId = 'secondRule'")).toEqual([15]);
  });
});

test('a rule that has paid and still exists does not defer a new one', async () => {
  await saveTestRule(context);
  await refreshWithSteps(2000);
  await saveTestRule(context, { id: 'secondRule', threshold: 3000 });
  expect(await refreshWithSteps(1000)).toBe(15);
});

test('after a lapse, a rule for a Pro source can be edited', async () => {
  await saveTestRule(context);
  await openAfterDays(context, 400);
  expect(await saveTestRule(context, { threshold: 3000 })).toMatchObject({ threshold: 3000 });
});

test("the next active date of a rule for today's weekday is in a week", () => {
  expect(findNextActiveDate({ weekdays: [0] }, '2027-01-10')).toBe('2027-01-17');
});
