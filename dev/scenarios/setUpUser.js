import { purchasePlan } from '../../src/services/billing/entitlementService';
import { completeOnboarding } from '../../src/services/system/onboardingService';
import {
  requestHealthAccess,
  requestScreenTimeAccess,
} from '../../src/services/system/permissionService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { createToken } from '../fakes/fakeScreenTime';

/** Grants both permissions, locks Clips and Feed, and finishes onboarding with 10 Credits. */
export async function onboardFreeUser(context) {
  await requestScreenTimeAccess(context);
  await requestHealthAccess(context);
  await saveBlockSet(context, createToken('Clips', 'Feed'));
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
