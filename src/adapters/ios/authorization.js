import { AppError } from '../../domain/errors';

/** Reads and requests the Family Controls authorization. */
export function createAuthorization(deviceActivity) {
  const { approved, notDetermined } = deviceActivity.AuthorizationStatus;
  let lastStatus = null;

  // iOS reports `notDetermined` for a moment after launch, so that status needs polling. A poll
  // that ends in `notDetermined` takes 2.5 seconds and is not repeated.
  async function hasAccess() {
    lastStatus =
      lastStatus === notDetermined
        ? deviceActivity.getAuthorizationStatus()
        : await deviceActivity.pollAuthorizationStatus();
    return lastStatus === approved;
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
