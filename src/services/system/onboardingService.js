import { updateProfile } from '../../models/profileModel';
import { grantDailyCredits } from '../earning/dailyGrantService';
import { recordLockOutage } from '../history/lockOutageService';
import { readFlag } from './flagService';

const STEP_INDEX_FLAG = 'onboardingStepIndex';

export async function loadOnboardingStepIndex(context) {
  return Number(await readFlag(context, STEP_INDEX_FLAG));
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
  await recordLockOutage(context);
}
