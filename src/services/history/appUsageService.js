import pTimeout from 'p-timeout';

const USAGE_TIMEOUT_MS = 3000;

/**
 * Returns the minutes of each app on an average day of the last 7, by package name. It is empty if
 * the platform hides them, and if the read fails or times out: no caller depends on the figures.
 */
export async function loadDailyAverages({ screenTime, logger }) {
  if (!screenTime.capabilities.reportsAppUsage) return {};
  try {
    const options = { milliseconds: USAGE_TIMEOUT_MS };
    return (await pTimeout(screenTime.getDailyAverages(), options)) ?? {};
  } catch (error) {
    logger.logError('dailyAverages', error);
    return {};
  }
}
