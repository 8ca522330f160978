/** The fields of `context.status` that describe the store. */
export const INITIAL_BILLING_STATUS = {};
