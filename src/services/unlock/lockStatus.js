/** The fields of `context.status` that describe the lock. */
export const INITIAL_LOCK_STATUS = {
  // The result of `screenTime.getAccessStatus`, or `null` until it has been read.
  screenTimeAccess: null,
  // The result of `screenTime.getEnforcementStatus`, or `null` until it has been read.
  enforcement: null,
  hasShieldFailed: false,
  // When enforcement was last running before it stopped, or `null`.
  interruptedAt: null,
};
