import { readValue, writeValue } from './appGroupStorage';

// The value is `{ wasActive, validTokenHashes }`. `validTokenHashes` is `null` until a revocation,
// and then lists the tokens chosen since. Tokens are too large for the extensions' memory limit.
const STORAGE_KEY = 'selectionValidity';
const HASH_MODULUS = 2 ** 31 - 1;

/**
 * Tracks which tokens iOS has voided. Revoking access voids every token and removes the shield and
 * all monitors, so their absence reveals a revocation even after access was granted again.
 * `hasEnforcedBefore()` stands in for the state that version 1.0 did not store.
 */
export function createSelectionValidity({ deviceActivity, hasEnforcedBefore }) {
  const { denied, notDetermined } = deviceActivity.AuthorizationStatus;
  const readState = () =>
    readValue(deviceActivity, STORAGE_KEY) ?? { wasActive: false, validTokenHashes: null };
  const updateState = (changes) =>
    writeValue(deviceActivity, STORAGE_KEY, { ...readState(), ...changes });
  const isActive = () =>
    deviceActivity.isShieldActive() || deviceActivity.getActivities().length > 0;

  // The library keeps its first store and center, which can date from before the system was ready.
  function isInactiveAfterReload() {
    if (isActive()) return false;
    deviceActivity.refreshManagedSettingsStore();
    deviceActivity.reloadDeviceActivityCenter();
    return !isActive();
  }

  /** Whether the state looks like a revocation that iOS has not reported as `denied`. */
  function isRevocationSuspected(hasAccess) {
    const state = readValue(deviceActivity, STORAGE_KEY);
    const wasActive = state === null ? hasEnforcedBefore() : state.wasActive;
    if (!wasActive || deviceActivity.getAuthorizationStatus() === denied) return false;
    return !hasAccess || isInactiveAfterReload();
  }

  /** Call before changing the shield or a monitor, which would hide the evidence. */
  function detectRevocation() {
    if (readValue(deviceActivity, STORAGE_KEY) === null && hasEnforcedBefore()) {
      updateState({ wasActive: true });
    }
    const status = deviceActivity.getAuthorizationStatus();
    // Until the status has loaded, an empty list of monitors proves nothing.
    if (status === notDetermined || !readState().wasActive) return;
    if (status === denied || isInactiveAfterReload())
      updateState({ wasActive: false, validTokenHashes: [] });
  }

  /** Call before replacing the shield, so that a termination in between is not read as a revocation. */
  function recordInactivity() {
    updateState({ wasActive: false });
  }

  /** Call after changing the shield or a monitor. */
  function recordActivity() {
    const wasActive = isActive();
    if (wasActive !== readState().wasActive) updateState({ wasActive });
  }

  function recordValidToken(token) {
    if (isSelectionValid(token)) return;
    updateState({ validTokenHashes: [...readState().validTokenHashes, hashToken(token)] });
  }

  function isSelectionValid(token) {
    const { validTokenHashes } = readState();
    return validTokenHashes === null || validTokenHashes.includes(hashToken(token));
  }

  return {
    isRevocationSuspected,
    detectRevocation,
    recordInactivity,
    recordActivity,
    recordValidToken,
    isSelectionValid,
  };
}

function hashToken(token) {
  return [...token].reduce(
    (hash, character) => (hash * 257 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}
