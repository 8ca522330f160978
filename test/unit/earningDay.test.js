import { evaluateEarningDay, listDueEarnings } from '../../src/domain/earningDay';

/** Returns a source that is at its goal, and so is worth its whole share of the target. */
function createSource(id, changes) {
  const source = { id, kind: 'steps', enabled: true, goal: 7000, baseline: 3500, value: 7000 };
  return { ...source, paidCredits: 0, ...changes };
}

function listDueAmounts(sources) {
  const day = evaluateEarningDay({
    today: '2027-01-10',
    isTodayOpen: true,
    profile: { dailyUnlockTargetMin: 60, creditsPerMinute: 1 },
    isPro: true,
    sources,
    rules: [],
    paidRuleIds: [],
    deviceStatus: { failedSourceIds: [] },
  });
  return listDueEarnings(day).map((earning) => earning.amount);
}

test('two sources at their goal each earn half the target', () => {
  expect(listDueAmounts([createSource('first'), createSource('second')])).toEqual([30, 30]);
});

test('the earning of one source reduces the daily maximum that is left for the next', () => {
  const disabledSource = createSource('disabled', { enabled: false, paidCredits: 50 });
  const sources = [disabledSource, createSource('first'), createSource('second')];
  expect(listDueAmounts(sources)).toEqual([30, 10]);
});
