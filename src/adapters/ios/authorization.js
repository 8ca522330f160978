import { AppError } from '../../domain/errors';

// The keys are cases of FamilyControlsError.
const ERROR_CODE_BY_RESULT = {
  authenticationMethodUnavailable: 'PASSCODE_REQUIRED',
  networkError: 'NETWORK_REQUIRED',
  invalidAccountType: 'ICLOUD_REQUIRED',
  restricted: 'SCREEN_TIME_RESTRICTED',
  authorizationConflict: 'SCREEN_TIME_RESTRICTED',
};

/**
 * Reads and requests the Family Controls authorization. `isEnforcing()` tells whether the shield or
 * a relock monitor is in place.
 */
export function createAuthorization({ deviceActivity, nativeModule, isEnforcing }) {
  const { approved, notDetermined } = deviceActivity.AuthorizationStatus;
  let lastStatus = null;

  // iOS reports `notDetermined` for a moment after launch, so that status needs polling. A poll
  // that ends in `notDetermined` takes 2.5 seconds and is not repeated.
  async function hasAccess() {
    lastStatus =
      lastStatus === notDetermined
        ? deviceActivity.getAuthorizationStatus()
        : await deviceActivity.pollAuthorizationStatus();
    // The status can outlast the poll, as in a background launch. Revoking access removes the shield
    // and the monitors, so either one shows that access is still granted.
    return lastStatus === notDetermined ? isEnforcing() : lastStatus === approved;
  }

  async function assertAccess() {
    if (await hasAccess()) return;
    throw new AppError('SCREEN_TIME_DENIED', `Family Controls status is ${lastStatus}`);
  }

  async function getAccessStatus() {
    const isGranted = await hasAccess();
    return { isGranted, steps: [{ id: 'screenTime', isGranted }] };
  }

  async function requestAccess() {
    const result = await nativeModule.requestAuthorization();
    if (result === 'authorizationCanceled') return 'denied';
    if (result !== 'success') {
      const code = ERROR_CODE_BY_RESULT[result] ?? 'SCREEN_TIME_UNAVAILABLE';
      throw new AppError(code, `requestAuthorization failed with ${result}`);
    }
    lastStatus = await deviceActivity.pollAuthorizationStatus();
    return lastStatus === approved ? 'granted' : 'denied';
  }

  return { hasAccess, assertAccess, getAccessStatus, requestAccess };
}
