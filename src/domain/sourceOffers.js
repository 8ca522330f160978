// Decides which offers about sources are due. Each function takes the snapshot.

import { countDaysBetween } from './dates';
import { suggestSourceGoal } from './goalSuggestion';
import { BREATHWORK_SOURCE_ID } from './sources';

export const SHARED_TARGET_NOTICE_ID = 'sharedTarget';

const DISMISSAL_DAY_COUNT = 14;

export function getSuggestionNoticeId(source) {
  return `goalSuggestion:${source.id}`;
}

/** Returns the result of `suggestGoal` for `source`, or `null` while it is dismissed. */
export function findGoalSuggestion(source, snapshot) {
  if (source.needsApps || isDismissed(getSuggestionNoticeId(source), snapshot)) return null;
  return suggestSourceGoal(source, snapshot.profile);
}

/** Returns whether breathwork shares the daily target, and the user has not chosen to keep that. */
export function isSharedTargetOfferDue({ sources, enabledCount, dismissalDates }) {
  const { enabled } = sources.find(({ id }) => id === BREATHWORK_SOURCE_ID);
  return enabled && enabledCount > 1 && !dismissalDates[SHARED_TARGET_NOTICE_ID];
}

function isDismissed(noticeId, { dismissalDates, today }) {
  const dismissalDate = dismissalDates[noticeId];
  // The absolute value ends a dismissal that was dated by a clock set far ahead.
  return (
    dismissalDate !== undefined &&
    Math.abs(countDaysBetween(dismissalDate, today)) < DISMISSAL_DAY_COUNT
  );
}
