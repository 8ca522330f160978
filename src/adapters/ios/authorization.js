import { AppError } from '../../domain/errors';

/**
 * Reads and requests the Family Controls authorization. `isEnforcing()` tells whether the shield or
 * a relock monitor is in place.
 */
export function createAuthorization({ deviceActivity, isEnforcing }) {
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
    try {
      await deviceActivity.requestAuthorization('individual');
    } catch {
      // iOS reports "Don't Allow" as an error.
      return 'denied';
    }
    lastStatus = await deviceActivity.pollAuthorizationStatus();
    return lastStatus === approved ? 'granted' : 'denied';
  }

  return { hasAccess, assertAccess, getAccessStatus, requestAccess };
}
