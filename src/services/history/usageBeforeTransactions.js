import { assertWithinLimits } from '../../domain/numberInput';
import { USAGE_BEFORE_LIMITS, USAGE_BEFORE_NOTICE_ID } from '../../domain/usageBefore';
import { saveDismissal } from '../../models/noticeDismissalModel';
import { getProfile, updateProfile } from '../../models/profileModel';

/** Stores `minutes`, or `null` for unknown. After any change, Stats no longer asks for it. */
export async function writeUsageBefore(connection, minutes, today) {
  if (minutes !== null) assertWithinLimits('usageBeforeMin', minutes, USAGE_BEFORE_LIMITS);
  if ((await getProfile(connection)).usageBeforeMin === minutes) return;
  await updateProfile(connection, { usageBeforeMin: minutes });
  await saveDismissal(connection, { id: USAGE_BEFORE_NOTICE_ID, date: today });
}
