// Settings are `{ profile, blockedPeriods, sources, rules }`, as they are stored.

import { coversPreviousPeriods } from './blockedPeriods';
import { isStrictModeOn } from './strictMode';

// The order decides which change is named when one write holds several.
const EASING_PREDICATES = {
  dailyLimit: (before, after) =>
    (after.profile.dailyLimitMin ?? Infinity) > (before.profile.dailyLimitMin ?? Infinity),
  blockedPeriods: (before, after) =>
    !coversPreviousPeriods(after.blockedPeriods, before.blockedPeriods),
  unlockTarget: (before, after) =>
    after.profile.dailyUnlockTargetMin > before.profile.dailyUnlockTargetMin,
  conversionRate: (before, after) =>
    after.profile.creditsPerMinute !== before.profile.creditsPerMinute,
  sourceGoal: (before, after) => hasEasedItem(before.sources, after.sources, hasLowerGoal),
  sourceOff: (before, after) => hasEasedItem(before.sources, after.sources, wasTurnedOff),
  sourceApps: (before, after) => hasEasedItem(before.sources, after.sources, gainedAppsWhileOn),
  ruleAdded: (before, after) =>
    after.rules.some((rule) => !before.rules.some(({ id }) => id === rule.id)),
  ruleOn: (before, after) => hasEasedItem(before.rules, after.rules, wasTurnedOn),
  ruleEdited: (before, after) => hasEasedItem(before.rules, after.rules, paysMore),
  strictMode: (before, after) => isStrictModeOn(before.profile) && !isStrictModeOn(after.profile),
};

/** Returns the name of the first change from `before` to `after` that eases the lock, or `null`. */
export function findEasingChange(before, after) {
  const names = Object.keys(EASING_PREDICATES);
  return names.find((name) => EASING_PREDICATES[name](before, after)) ?? null;
}

function hasEasedItem(previousItems, items, isEased) {
  return items.some((item) => {
    const previousItem = previousItems.find(({ id }) => id === item.id);
    return previousItem !== undefined && isEased(previousItem, item);
  });
}

function hasLowerGoal(previousSource, source) {
  return source.goal < previousSource.goal;
}

/** During a lapse, `enabledBeforeLapse` holds the setting that a renewal restores. */
function wasTurnedOff(previousSource, source) {
  const staysOffAfterRenewal =
    Boolean(previousSource.enabledBeforeLapse) && !(source.enabledBeforeLapse ?? source.enabled);
  return (previousSource.enabled && !source.enabled) || staysOffAfterRenewal;
}

/**
 * A source is on without apps only if strict mode saw them removed. Choosing apps for it would
 * otherwise add an app in two steps.
 */
function gainedAppsWhileOn(previousSource, source) {
  const wasOn = previousSource.enabled || Boolean(previousSource.enabledBeforeLapse);
  return wasOn && previousSource.appSelectionToken === null && source.appSelectionToken !== null;
}

function wasTurnedOn(previousRule, rule) {
  return !previousRule.enabled && rule.enabled;
}

function paysMore(previousRule, rule) {
  return (
    rule.sourceId !== previousRule.sourceId ||
    rule.threshold < previousRule.threshold ||
    rule.rewardCredits > previousRule.rewardCredits ||
    rule.weekdays.some((weekday) => !previousRule.weekdays.includes(weekday))
  );
}
