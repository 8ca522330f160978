import { describeSelectionCounts, describeSelectionNames } from './describeSelection';
import { i18n } from './i18n';

/** Returns, for example, "2 apps locked" or "Locking is off". */
export function describeLockState({ status, counts }) {
  return i18n.t(`lock.status.${status}`, { items: counts && describeSelectionCounts(counts) });
}

/** Describes the `details` of `LOCKS_EARNING_APP`. `appLabels` is empty on iOS. */
export function describeEarningApps({ sourceId, appLabels }) {
  return i18n.t(
    appLabels.length > 0 ? 'lock.editor.earningApps' : 'lock.editor.unnamedEarningApp',
    {
      count: appLabels.length,
      apps: describeSelectionNames({ appLabels }),
      source: i18n.t(`sources.${sourceId}.name`),
    },
  );
}

/** Returns the subtitle of a "Locked apps" row: their count, or why none is locked. */
export function describeLockedApps(lockState) {
  return lockState.status === 'enforced'
    ? describeSelectionCounts(lockState.counts)
    : describeLockState(lockState);
}
