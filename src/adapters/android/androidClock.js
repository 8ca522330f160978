/** The `Clock` of Android. UTC offsets come from the system, because Hermes caches its time zone. */
export function createAndroidClock(nativeModule) {
  return {
    getNowMs: () => Date.now(),
    getUptimeMs: () => nativeModule.getUptimeMs(),
    getBootId: () => nativeModule.getBootId(),
    getUtcOffsetMs: (timestampMs) => nativeModule.getUtcOffsetMs(timestampMs),
  };
}
