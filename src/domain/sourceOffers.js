// Decides which offers about sources are due. Each function takes the snapshot.

import { BASELINE_DAY_COUNT } from './baseline';
import { countDaysBetween, getLocalDate } from './dates';
import { suggestSourceGoal } from './goalSuggestion';
import { BREATHWORK_SOURCE_ID, isReadableSource } from './sources';

export const SHARED_TARGET_NOTICE_ID = 'sharedTarget';

const DISMISSAL_DAY_COUNT = 14;

export function getSuggestionNoticeId(source) {
  return `goalSuggestion:${source.id}`;
}

export function getMissingDataNoticeId(source) {
  return `missingData:${source.id}`;
}

/** Returns whether successful reads of `source` have found no activity in the last 14 days. */
export function lacksRecentData(source, { readingBySourceId, today }) {
  const { hasRecentData, needsReselection } = readingBySourceId[source.id];
  const isReadCurrent = isReadableSource(source) && !source.isStale && !needsReselection;
  return hasRecentData === false && isReadCurrent && !hasNewApps(source, today);
}

/** Returns an enabled source without data that reduces the share of the others, if there is one. */
export function findSourceToDisable(snapshot) {
  return snapshot.sources.find(
    (source) =>
      source.enabled &&
      source.shareCount > 1 &&
      lacksRecentData(source, snapshot) &&
      !isDismissed(getMissingDataNoticeId(source), snapshot),
  );
}

/** Returns the result of `suggestGoal` for `source`, or `null` while it is dismissed. */
export function findGoalSuggestion(source, snapshot) {
  if (source.needsApps || isDismissed(getSuggestionNoticeId(source), snapshot)) return null;
  return suggestSourceGoal(source, snapshot.profile);
}

/** Returns whether breathwork shares the target with a source that can earn, until dismissed. */
export function isSharedTargetOfferDue(snapshot) {
  const { sources, dismissalDates } = snapshot;
  const breathwork = sources.find(({ id }) => id === BREATHWORK_SOURCE_ID);
  const hasOtherSource = sources.some(
    (source) => source.enabled && isReadableSource(source) && !lacksRecentData(source, snapshot),
  );
  return breathwork.enabled && hasOtherSource && !dismissalDates[SHARED_TARGET_NOTICE_ID];
}

/** Apps that were unused before they were chosen can still earn, so they get 14 days to start. */
function hasNewApps({ appsSelectedAt }, today) {
  if (appsSelectedAt === null) return false;
  return countDaysBetween(getLocalDate(appsSelectedAt), today) < BASELINE_DAY_COUNT;
}

function isDismissed(noticeId, { dismissalDates, today }) {
  const dismissalDate = dismissalDates[noticeId];
  // The absolute value ends a dismissal that was dated by a clock set far ahead.
  return (
    dismissalDate !== undefined &&
    Math.abs(countDaysBetween(dismissalDate, today)) < DISMISSAL_DAY_COUNT
  );
}
