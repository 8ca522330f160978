import { readValue, writeValue } from './appGroupStorage';

const LAST_ENFORCED_KEY = 'lastEnforcedAt';
const INTERRUPTED_KEY = 'interruptedAt';

/**
 * Detects that iOS dropped the shield and the relock monitors, as it does when access is revoked.
 * `isEnforcing()` tells whether either is in place now.
 */
export function createInterruptionLog({ deviceActivity, clock, isEnforcing }) {
  function recordEnforcementState() {
    if (isEnforcing()) {
      writeValue(deviceActivity, LAST_ENFORCED_KEY, clock.getNowMs());
      return;
    }
    const lastEnforcedAt = consumeTimestamp(LAST_ENFORCED_KEY);
    if (lastEnforcedAt !== null) writeValue(deviceActivity, INTERRUPTED_KEY, lastEnforcedAt);
  }

  function consumeInterruption() {
    recordEnforcementState();
    return consumeTimestamp(INTERRUPTED_KEY);
  }

  function consumeTimestamp(key) {
    const timestampMs = readValue(deviceActivity, key);
    deviceActivity.userDefaultsRemove(key);
    return timestampMs;
  }

  const hasEnforcedBefore = () => readValue(deviceActivity, LAST_ENFORCED_KEY) !== null;

  return { recordEnforcementState, consumeInterruption, hasEnforcedBefore };
}
