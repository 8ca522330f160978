import { createId } from '../../utils/createId';
import { readValue, writeValue } from './appGroupStorage';

// The value is `{ bootId, nowMs, uptimeMs }`, as last seen.
const STORAGE_KEY = 'lastSeenBoot';

/** The iOS `clock` adapter. `getNowMs` is the wall clock. */
export function createIosClock({ deviceActivity, nativeModule, getNowMs }) {
  const bootSessionId = nativeModule.getBootSessionId();
  let inferredBootId = null;

  // Apple does not document that an app may read the kernel's identifier.
  function inferBootId() {
    const clocks = { nowMs: getNowMs(), uptimeMs: nativeModule.getUptimeMs() };
    // A process does not outlive a boot, so it decides once.
    if (inferredBootId === null) {
      const lastSeen = readValue(deviceActivity, STORAGE_KEY);
      inferredBootId = lastSeen && isSameBoot(lastSeen, clocks) ? lastSeen.bootId : createId();
    }
    writeValue(deviceActivity, STORAGE_KEY, { bootId: inferredBootId, ...clocks });
    return inferredBootId;
  }

  return {
    getNowMs,
    getUptimeMs: nativeModule.getUptimeMs,
    getUtcOffsetMs: nativeModule.getUtcOffsetMs,
    getBootId: () => bootSessionId ?? inferBootId(),
  };
}

function isSameBoot(lastSeen, { nowMs, uptimeMs }) {
  const bootTimeMs = nowMs - uptimeMs;
  return uptimeMs >= lastSeen.uptimeMs && bootTimeMs < lastSeen.nowMs;
}
