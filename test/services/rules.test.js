import { WORKING_WEEKDAYS } from '../../src/domain/rules';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { deleteRule, restoreRule, setRuleEnabled } from '../../src/services/earning/ruleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { queryAmounts, queryEntries } from '../support/storedData';
import { addSteps, openAfterDays, saveTestRule, shiftWallClock } from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

// No source is enabled, so every Credit earned comes from a rule. Today is a Sunday.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser([]));
});

const loadRule = async () => (await loadSnapshot(context)).rules[0];

function refreshWithSteps(stepCount) {
  addSteps(context, stepCount);
  return refreshEarnings(context);
}

describe('a rule for 2,000 steps', () => {
  beforeEach(() => saveTestRule(context));

  test('pays exactly at its threshold, with its source disabled', async () => {
    expect(await refreshWithSteps(1999)).toBe(0);
    expect(await refreshWithSteps(1)).toBe(15);
  });

  test('pays once a day', async () => {
    await refreshWithSteps(2000);
    await refreshWithSteps(2000);
    await openAfterDays(context, 1);
    await refreshWithSteps(2000);
    expect(queryAmounts(context, 'ruleId IS NOT NULL')).toEqual([15, 15]);
  });

  test('pays on top of the daily maximum of the sources', async () => {
    await setSourceEnabled(context, 'steps', true);
    expect(await refreshWithSteps(20_000)).toBe(90 + 15);
  });

  test('pays only on its weekdays', async () => {
    await saveTestRule(context, { weekdays: WORKING_WEEKDAYS });
    expect(await refreshWithSteps(2000)).toBe(0);
    await openAfterDays(context, 1);
    expect(await refreshWithSteps(2000)).toBe(15);
  });

  test('pays nothing while it is off', async () => {
    await setRuleEnabled(context, 'testRule', false);
    expect(await refreshWithSteps(2000)).toBe(0);
  });

  test('starts tomorrow when it is turned on after the threshold was met', async () => {
    await setRuleEnabled(context, 'testRule', false);
    await refreshWithSteps(2000);
    await setRuleEnabled(context, 'testRule', true);
    expect((await loadRule()).state).toBe('deferred');
  });

  test("starts tomorrow when its threshold is lowered to today's value", async () => {
    await refreshWithSteps(1000);
    expect(await saveTestRule(context, { threshold: 1000 })).toMatchObject({ state: 'deferred' });
    expect(await refreshEarnings(context)).toBe(0);
  });

  test('does not pay again after an edit', async () => {
    await refreshWithSteps(2000);
    await saveTestRule(context, { threshold: 3000, rewardCredits: 100 });
    expect(await refreshWithSteps(1000)).toBe(0);
  });

  test('does not pay again after a deletion is undone', async () => {
    await refreshWithSteps(2000);
    const rule = await loadRule();
    await deleteRule(context, rule.id);
    expect(await restoreRule(context, rule)).toBe(0);
    expect(await loadRule()).toEqual(rule);
  });

  test('leaves its goal in the entry when it is deleted', async () => {
    await refreshWithSteps(2000);
    await deleteRule(context, 'testRule');
    expect(queryEntries(context, 'ruleId IS NOT NULL')).toMatchObject([
      { sourceId: 'steps', ruleThreshold: 2000, ruleUnit: 'steps', note: '' },
    ]);
  });

  describe('after it has paid and was deleted', () => {
    let deletedRule;

    beforeEach(async () => {
      await refreshWithSteps(2000);
      deletedRule = await loadRule();
      await deleteRule(context, 'testRule');
      await saveTestRule(context, { id: 'newRule', threshold: 2100 });
    });

    test('a new rule pays nothing that day', async () => {
      expect(await refreshWithSteps(100)).toBe(0);
    });

    test('a new rule pays on the next day', async () => {
      await openAfterDays(context, 1);
      expect(await refreshWithSteps(2100)).toBe(15);
    });

    test('an undo and an edit do not start the new rule earlier', async () => {
      await restoreRule(context, deletedRule);
      await saveTestRule(context, { id: 'newRule', threshold: 2200 });
      expect(await refreshWithSteps(200)).toBe(0);
    });
  });

  test('is judged on unread steps when it is turned on', async () => {
    await setRuleEnabled(context, 'testRule', false);
    addSteps(context, 2000);
    await setRuleEnabled(context, 'testRule', true);
    expect(await refreshEarnings(context)).toBe(0);
  });

  test('is paused without health access', async () => {
    state.health.status = 'denied';
    await refreshEarnings(context);
    expect(await loadRule()).toMatchObject({ state: 'paused', pauseReason: 'healthOff' });
  });
});

describe('saving', () => {
  test('a rule that is already met pays from tomorrow', async () => {
    await refreshWithSteps(2000);
    expect(await saveTestRule(context)).toMatchObject({ state: 'deferred' });
    expect(await refreshWithSteps(100)).toBe(0);
    await openAfterDays(context, 1);
    expect(await refreshWithSteps(2000)).toBe(15);
  });

  test('a rule that unread steps already meet pays nothing today', async () => {
    addSteps(context, 2000);
    await saveTestRule(context);
    expect(await refreshEarnings(context)).toBe(0);
  });

  test('a rule whose source cannot be read is deferred', async () => {
    state.health.failsReads = true;
    expect(await saveTestRule(context)).toMatchObject({ state: 'deferred' });
  });

  test('a rule under a clock a year ahead does not suspend it', async () => {
    shiftWallClock(context, { days: 360 });
    await saveTestRule(context);
    shiftWallClock(context, { days: -360 });
    expect(await refreshWithSteps(2000)).toBe(15);
  });

  test('a rule for a source without apps pauses it', async () => {
    await saveTestRule(context, { sourceId: 'reading', threshold: 30 });
    expect(await loadRule()).toMatchObject({ unit: 'min', pauseReason: 'needsApps' });
  });

  test.each([
    { threshold: 0 },
    { threshold: 10.5 },
    { rewardCredits: 0 },
    { rewardCredits: 241 },
    { weekdays: [] },
    { weekdays: [7] },
    { sourceId: 'swimming' },
  ])('%j is refused', async (changes) => {
    await expect(saveTestRule(context, changes)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});

describe('a free user', () => {
  const saveBreathworkRule = (changes) =>
    saveTestRule(context, { sourceId: 'breathwork', threshold: 5, ...changes });

  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  test('can edit their one rule', async () => {
    await saveBreathworkRule();
    await saveBreathworkRule({ rewardCredits: 20 });
    expect((await loadSnapshot(context)).rules).toMatchObject([{ rewardCredits: 20 }]);
  });

  test('cannot add a second rule', async () => {
    await saveBreathworkRule();
    await expect(saveBreathworkRule({ id: 'secondRule' })).rejects.toMatchObject({
      code: 'PRO_REQUIRED',
    });
  });

  test('cannot add a rule for a Pro source', async () => {
    await expect(saveTestRule(context)).rejects.toMatchObject({ code: 'PRO_REQUIRED' });
  });
});
