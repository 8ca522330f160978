import { refreshEarnings } from '../earning/refreshService';
import { reconcileShield } from '../unlock/shieldService';
import { readHealthAccess, readScreenTimeAccess } from './accessService';

/** Reads the sources at once after a grant. Resolves to whether access is granted afterwards. */
export async function requestScreenTimeAccess(context) {
  await context.screenTime.requestAccess();
  const access = await readScreenTimeAccess(context);
  await reconcileShield(context);
  if (access.isGranted) await refreshEarnings(context);
  return access.isGranted;
}

/**
 * Reads the sources at once after a grant. Resolves to the `status` and `grantedKinds` afterwards,
 * and the `credits` earned.
 */
export async function requestHealthAccess(context) {
  await context.healthSource.requestAccess();
  const access = await readHealthAccess(context);
  const credits = access.grantedKinds.length > 0 ? await refreshEarnings(context) : 0;
  return { ...access, credits };
}

/**
 * Prompts for health access, and opens the system settings if that granted nothing new. Resolves to
 * the Credits earned.
 */
export async function requestHealthAccessOrOpenSettings(context) {
  const grantedCount = context.status.getState().healthAccess?.grantedKinds.length ?? 0;
  const { grantedKinds, credits } = await requestHealthAccess(context);
  if (grantedKinds.length <= grantedCount) await context.healthSource.openSettings();
  return credits;
}
