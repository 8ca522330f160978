import { sumDailyMinutes } from '../../domain/appSelection';
import { filterSelectedApps } from '../../domain/selectionToken';
import { USAGE_BEFORE_LIMITS, USAGE_BEFORE_NOTICE_ID } from '../../domain/usageBefore';
import { getDismissalDates } from '../../models/noticeDismissalModel';
import { getToday } from '../system/clock';
import { commitSettingsChange } from '../unlock/settingsService';
import { loadDailyAverages } from './appUsageService';
import { writeUsageBefore } from './usageBeforeTransactions';

/** Saves the user's own figure, or `null` for unknown. Resolves to the Credits earned. */
export function saveUsageBeforeFairtime(context, minutes) {
  return commitSettingsChange(context, (connection, today) =>
    writeUsageBefore(connection, minutes, today),
  );
}

/**
 * Stores the daily use of the apps in `token`, the first BlockSet, unless the figure was already
 * set or skipped. It never rejects: without a measurement, Stats asks the user.
 */
export async function measureUsageBeforeFairtime(context, token) {
  const { database, screenTime, clock, logger } = context;
  if (!screenTime.capabilities.reportsAppUsage) return;
  try {
    const apps = filterSelectedApps(await screenTime.listApps(), token);
    const minutes = sumDailyMinutes(apps, await loadDailyAverages(context));
    if (minutes === 0) return;
    await database.write(async (connection) => {
      if ((await getDismissalDates(connection))[USAGE_BEFORE_NOTICE_ID]) return;
      // Apps in split screen count at the same time, so their sum can exceed a day.
      const limitedMinutes = Math.min(minutes, USAGE_BEFORE_LIMITS.max);
      await writeUsageBefore(connection, limitedMinutes, getToday(clock));
    });
  } catch (error) {
    logger.logError('usageBefore', error);
  }
}
