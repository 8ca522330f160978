import { getLastReadTimes } from '../../models/lastReadModel';

/**
 * Asks the system what it enforces and allows right now. A field is `null` when its request fails
 * or times out, and the log, which is read last, then names the cause.
 */
export async function loadDiagnostics({ screenTime, healthSource, notifier, database, logger }) {
  const requests = [
    screenTime.getAccessStatus(),
    screenTime.getEnforcementStatus(),
    healthSource.getAccessStatus(),
    notifier.hasPermission(),
    database.read(getLastReadTimes),
  ];
  const [screenTimeAccess, enforcement, healthAccess, canNotify, lastReadTimes] = await Promise.all(
    requests.map((request) =>
      request.catch((error) => {
        logger.logError('diagnostics', error);
        return null;
      }),
    ),
  );
  const logEntries = await logger.listEntries();
  return { screenTimeAccess, enforcement, healthAccess, canNotify, lastReadTimes, logEntries };
}
