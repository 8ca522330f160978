import { AppError } from '../domain/errors';
import { CONVERSION_RATE_LIMITS, UNLOCK_TARGET_LIMITS } from '../domain/limits';
import { assertWithinLimits } from '../domain/numberInput';
import { STEPS_SOURCE_ID } from '../domain/sources';
import { updateProfile } from '../models/profileModel';
import { changeAndBookEarnings } from './earningService';
import { writeSourceGoal } from './sourceService';

export function saveGoals(context, { dailyStepGoal, dailyUnlockTargetMin }) {
  return changeAndBookEarnings(context, async (connection) => {
    assertWithinLimits('dailyUnlockTargetMin', dailyUnlockTargetMin, UNLOCK_TARGET_LIMITS);
    await writeSourceGoal(connection, { id: STEPS_SOURCE_ID, kind: 'steps' }, dailyStepGoal);
    await updateProfile(connection, { dailyUnlockTargetMin });
  });
}

export function saveConversionRate(context, creditsPerMinute) {
  return changeAndBookEarnings(context, async (connection) => {
    assertWithinLimits('creditsPerMinute', creditsPerMinute, CONVERSION_RATE_LIMITS);
    await updateProfile(connection, { creditsPerMinute });
  });
}

export async function setNotificationsOn({ database, notifier }, notificationsOn) {
  if (notificationsOn && !(await notifier.requestPermission())) {
    throw new AppError('NOTIFICATIONS_DENIED', 'Notification permission was denied');
  }
  await database.write((connection) => updateProfile(connection, { notificationsOn }));
}
