import { countSelectedItems } from './selectionSummary';

/**
 * Returns what is locked now: the `status`, and the `counts` of the BlockSet's installed items, or
 * `null` without a BlockSet. Time is sold only while `status` is `enforced`.
 */
export function evaluateLockState({ blockSet, deviceStatus }) {
  const counts = blockSet && {
    appCount: blockSet.appCount,
    categoryCount: blockSet.categoryCount,
    webDomainCount: blockSet.webDomainCount,
  };
  return { status: getLockStatus(blockSet, deviceStatus), counts };
}

function getLockStatus(blockSet, { screenTimeAccess, hasShieldFailed }) {
  if (screenTimeAccess?.isGranted === false) return 'noAccess';
  if (!blockSet) return 'noSelection';
  if (blockSet.needsReselection) return 'selectionVoided';
  if (countSelectedItems(blockSet) === 0) return 'appsUninstalled';
  return hasShieldFailed ? 'shieldFailed' : 'enforced';
}
