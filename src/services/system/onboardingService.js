import { updateProfile } from '../../models/profileModel';
import { grantDailyCredits } from '../earning/dailyGrantService';

const STEP_INDEX_FLAG = 'onboardingStepIndex';

export async function loadOnboardingStepIndex({ flagStore }) {
  return Number(await flagStore.getItem(STEP_INDEX_FLAG));
}

export function saveOnboardingStepIndex({ flagStore }, stepIndex) {
  return flagStore.setItem(STEP_INDEX_FLAG, String(stepIndex));
}

export async function completeOnboarding(context) {
  // Both writes are queued together, so Home never renders without the first daily credits.
  await Promise.all([
    context.database.write((connection) => updateProfile(connection, { onboardingDone: true })),
    grantDailyCredits(context),
  ]);
}
