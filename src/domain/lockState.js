/**
 * Returns what is locked now: the `status`, and the `counts` of the items that it covers. `status`
 * is `noAccess`, `noSelection` or `enforced`.
 */
export function evaluateLockState({ blockSet, deviceStatus }) {
  if (deviceStatus.screenTimeAccess?.isGranted === false) return { status: 'noAccess' };
  if (!blockSet) return { status: 'noSelection' };
  const { appCount, categoryCount, webDomainCount } = blockSet;
  return { status: 'enforced', counts: { appCount, categoryCount, webDomainCount } };
}
