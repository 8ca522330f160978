import { getLastReadTimes } from '../../models/lastReadModel';
import { resolveOrLog } from './loggedCalls';

/**
 * Asks the system what it enforces and allows right now. A field is `null` when its request fails
 * or times out, and the log, which is read last, then names the cause.
 */
export async function loadDiagnostics(context) {
  const { screenTime, healthSource, notifier, database, logger } = context;
  const requests = [
    screenTime.getAccessStatus(),
    screenTime.getEnforcementStatus(),
    healthSource.getAccessStatus(),
    notifier.hasPermission(),
    database.read(getLastReadTimes),
  ];
  const [screenTimeAccess, enforcement, healthAccess, canNotify, lastReadTimes] = await Promise.all(
    requests.map((request) => resolveOrLog(context, request, { scope: 'diagnostics' })),
  );
  const logEntries = await logger.listEntries();
  return { screenTimeAccess, enforcement, healthAccess, canNotify, lastReadTimes, logEntries };
}
