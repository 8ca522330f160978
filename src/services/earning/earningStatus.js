/** Returns the fields of `context.status` that describe the reading of sources. */
export function createEarningStatus({ screenTime }) {
  return {
    // The result of `healthSource.getAccessStatus`, or `null` until it has been read.
    healthAccess: null,
    // The results of each adapter's `getBackgroundStatus`.
    healthBackgroundStatus: 'available',
    usageBackgroundStatus: 'available',
    usageStepMinutes: screenTime.capabilities.usageStepMinutes,
    // The sources whose last read failed.
    failedSourceIds: [],
    // The sources whose selection iOS has voided.
    voidedSourceIds: [],
    // The `{ date, rows }` of each source's last reading. They name apps, and so are never stored.
    breakdownsBySourceId: {},
  };
}
