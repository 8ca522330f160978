import { purchasePlan } from '../../src/services/entitlementService';
import { completeOnboarding } from '../../src/services/onboardingService';
import { requestHealthAccess, requestScreenTimeAccess } from '../../src/services/permissionService';
import { saveLockList } from '../../src/services/selectionService';
import { setSourceApps } from '../../src/services/sourceAppsService';
import { setSourceEnabled } from '../../src/services/sourceService';
import { createToken } from '../fakes/fakeScreenTime';

/** Grants both permissions, locks Clips and Feed, and finishes onboarding with 10 Credits. */
export async function onboardFreeUser(context) {
  await requestScreenTimeAccess(context);
  await requestHealthAccess(context);
  await saveLockList(context, createToken('Clips', 'Feed'));
  await completeOnboarding(context);
}

export async function onboardProUser(context, productId = 'pro.yearly') {
  await onboardFreeUser(context);
  await purchasePlan(context, productId);
}

export async function enableAppTimeSource(context, sourceId, appLabels) {
  await setSourceApps(context, sourceId, createToken(...appLabels));
  await setSourceEnabled(context, sourceId, true);
}
