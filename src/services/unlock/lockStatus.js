/** The fields of `context.status` that describe the lock. */
export const INITIAL_LOCK_STATUS = {
  // The result of `screenTime.getAccessStatus`, or `null` until it has been read.
  screenTimeAccess: null,
  // The result of `screenTime.getEnforcementStatus`, or `null` until it has been read.
  enforcement: null,
  // Whether the last reconciliation failed, so that the shield may differ from the database.
  hasShieldFailed: false,
};
