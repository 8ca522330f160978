/** Returns the fields of `context.status` that describe the reading of sources. */
export function createEarningStatus({ screenTime }) {
  return {
    // The result of `healthSource.getAccessStatus`, or `null` until it has been read.
    healthAccess: null,
    usageStepMinutes: screenTime.capabilities.usageStepMinutes,
    failedSourceIds: [],
  };
}
