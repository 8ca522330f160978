/**
 * Compares what the system reports with what the database expects. Returns `locked` or `unlocked`
 * when locking works, and otherwise the first fault.
 */
export function diagnoseLock({ screenTimeAccess, enforcement }, { lockState, session }) {
  if (!screenTimeAccess || !enforcement) return 'unknown';
  if (!screenTimeAccess.isGranted) return 'noAccess';
  if (lockState.status !== 'enforced') return lockState.status;
  if (!enforcement.isRunning) return 'stopped';
  if (enforcement.coverFailure) return 'coverFailed';
  if (session) return enforcement.scheduledEndAt === null ? 'noScheduledEnd' : 'unlocked';
  return enforcement.isShieldUp ? 'locked' : 'shieldDown';
}
