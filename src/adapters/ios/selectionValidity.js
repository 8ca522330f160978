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

  /** Call before changing the shield or a monitor, which would hide the evidence. */
  function detectRevocation() {
    if (readValue(deviceActivity, STORAGE_KEY) === null && hasEnforcedBefore()) {
      updateState({ wasActive: true });
    }
    const status = deviceActivity.getAuthorizationStatus();
    // Until the status has loaded, an empty list of monitors proves nothing.
    if (status === notDetermined || !readState().wasActive) return;
    if (status === denied || !isActive()) updateState({ wasActive: false, validTokenHashes: [] });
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

  return { detectRevocation, recordActivity, recordValidToken, isSelectionValid };
}

function hashToken(token) {
  return [...token].reduce(
    (hash, character) => (hash * 257 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}
