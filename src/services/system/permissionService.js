import { readHealthAccess, readScreenTimeAccess } from './accessService';
import { reconcileShield } from '../unlock/shieldService';

/** Resolves to whether access is granted afterwards. */
export async function requestScreenTimeAccess(context) {
  await context.screenTime.requestAccess();
  const access = await readScreenTimeAccess(context);
  await reconcileShield(context);
  return access.isGranted;
}

/** Resolves to the `{ status, grantedKinds }` afterwards. */
export async function requestHealthAccess(context) {
  await context.healthSource.requestAccess();
  return readHealthAccess(context);
}

/** Prompts for health access, and opens the system settings if that granted nothing new. */
export async function requestHealthAccessOrOpenSettings(context) {
  const grantedCount = context.status.getState().healthAccess?.grantedKinds.length ?? 0;
  const access = await requestHealthAccess(context);
  if (access.grantedKinds.length <= grantedCount) await context.healthSource.openSettings();
}
