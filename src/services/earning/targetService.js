import { CONVERSION_RATE_LIMITS, UNLOCK_TARGET_LIMITS } from '../../domain/inputLimits';
import { assertWithinLimits } from '../../domain/numberInput';
import { STEPS_SOURCE_ID } from '../../domain/sources';
import { updateProfile } from '../../models/profileModel';
import { commitSettingsChange } from '../unlock/settingsService';
import { writeSourceGoal } from './goalTransactions';

export function saveGoals(context, { dailyStepGoal, dailyUnlockTargetMin }) {
  return commitSettingsChange(context, async (connection) => {
    assertWithinLimits('dailyUnlockTargetMin', dailyUnlockTargetMin, UNLOCK_TARGET_LIMITS);
    await writeSourceGoal(connection, { id: STEPS_SOURCE_ID, kind: 'steps' }, dailyStepGoal);
    await updateProfile(connection, { dailyUnlockTargetMin });
  });
}

export function saveConversionRate(context, creditsPerMinute) {
  return commitSettingsChange(context, async (connection) => {
    assertWithinLimits('creditsPerMinute', creditsPerMinute, CONVERSION_RATE_LIMITS);
    await updateProfile(connection, { creditsPerMinute });
  });
}
