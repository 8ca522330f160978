// A preview changes the inputs of `evaluateEarningDay` and runs the code that pays, so the amount
// that a screen shows is the amount that the ledger receives.

import { calculateBaseline } from './baseline';
import { getLocalDate, MINUTE_MS, shiftDate } from './dates';
import { evaluateEarningDay, isEnabledWithPro, listDueEarnings, sumEarnings } from './earningDay';
import { BREATHWORK_LENGTHS_MIN, BREATHWORK_SOURCE_ID } from './sources';

/**
 * Returns today's `day` under other settings, and the `credits` that saving them pays at once.
 * `profile` holds the changed profile fields, and `goal` is an optional `{ sourceId, value }`.
 */
export function previewSettings(inputs, { profile, goal }) {
  const goalInputs = goal ? applyGoal(inputs, goal) : inputs;
  const day = evaluateEarningDay({ ...goalInputs, profile: { ...inputs.profile, ...profile } });
  return { day, credits: sumEarnings(listDueEarnings(day)) };
}

/**
 * Previews turning a source on, after buying Pro if it needs that. Returns the `credits` that this
 * pays at once, and the `creditsAtGoal` that the source will have added by reaching its goal today.
 */
export function previewEnabledSource(inputs, sourceId) {
  const { proOnly, value, goal } = findSource(inputs, sourceId);
  const entitledInputs = proOnly && !inputs.isPro ? applyProPurchase(inputs) : inputs;
  const enabledInputs = changeSource(entitledInputs, sourceId, { enabled: true });
  const goalInputs = changeSource(enabledInputs, sourceId, { value: Math.max(value ?? 0, goal) });
  return {
    credits: sumEarnings(listEarnings(enabledInputs)),
    creditsAtGoal: sumEarnings(
      listEarnings(goalInputs).filter(({ source, rule }) => source.id === sourceId && !rule),
    ),
  };
}

/** Returns today's evaluated day with Pro, and with the sources that a lapse has suspended. */
export function previewProDay(inputs) {
  return evaluateEarningDay(applyProPurchase(inputs));
}

/**
 * Returns `{ lengthMin, endDate, credits }` for each breathwork session that could start at
 * `nowMs`, rule rewards included. A session earns on the date it ends.
 */
export function listBreathworkOptions(inputs, nowMs) {
  return BREATHWORK_LENGTHS_MIN.map((lengthMin) => {
    const endDate = getSessionEndDate(nowMs, lengthMin);
    const dayInputs = endDate > inputs.today ? advanceToTomorrow(inputs) : inputs;
    const value = (findSource(dayInputs, BREATHWORK_SOURCE_ID).value ?? 0) + lengthMin;
    const earnings = listEarnings(changeSource(dayInputs, BREATHWORK_SOURCE_ID, { value }));
    const credits = sumEarnings(
      earnings.filter(({ source }) => source.id === BREATHWORK_SOURCE_ID),
    );
    return { lengthMin, endDate, credits };
  });
}

export function areBreathworkOptionsOutdated(options, nowMs) {
  return options.some(({ lengthMin, endDate }) => getSessionEndDate(nowMs, lengthMin) !== endDate);
}

function getSessionEndDate(startMs, lengthMin) {
  return getLocalDate(startMs + lengthMin * MINUTE_MS);
}

function listEarnings(inputs) {
  return listDueEarnings(evaluateEarningDay(inputs));
}

function findSource({ sources }, sourceId) {
  return sources.find(({ id }) => id === sourceId);
}

function changeSource(inputs, sourceId, changes) {
  const sources = inputs.sources.map((source) =>
    source.id === sourceId ? { ...source, ...changes } : source,
  );
  return { ...inputs, sources };
}

function applyGoal(inputs, { sourceId, value: goal }) {
  const { dailyValues } = findSource(inputs, sourceId);
  return changeSource(inputs, sourceId, {
    goal,
    baseline: calculateBaseline({ dailyValues, goal }),
  });
}

function applyProPurchase(inputs) {
  const sources = inputs.sources.map((source) => ({
    ...source,
    enabled: isEnabledWithPro(source),
  }));
  return { ...inputs, isPro: true, sources };
}

function advanceToTomorrow(inputs) {
  const sources = inputs.sources.map((source) => {
    const dailyValues = [...source.dailyValues.slice(1), source.value];
    const baseline = calculateBaseline({ dailyValues, goal: source.goal });
    return { ...source, baseline, value: null, paidCredits: 0 };
  });
  return {
    ...inputs,
    today: shiftDate(inputs.today, 1),
    sources,
    paidRuleIds: [],
    targetCap: null,
  };
}
