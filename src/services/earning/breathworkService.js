import { MINUTE_MS } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { BREATHWORK_LENGTHS_MIN, BREATHWORK_SOURCE_ID } from '../../domain/sources';
import { insertBreathworkSession, sumCompletedMinutes } from '../../models/breathworkSessionModel';
import { saveMetrics } from '../../models/dailyMetricModel';
import { createId } from '../../utils/createId';
import { getToday, readClocks } from '../system/clock';
import { commitWithEarnings } from './earningService';

const BREATHWORK_SOURCE = { id: BREATHWORK_SOURCE_ID, kind: 'breathwork' };

/** Returns a running session. Nothing is stored until it is completed or abandoned. */
export function startBreathwork({ clock }, lengthMin) {
  if (!BREATHWORK_LENGTHS_MIN.includes(lengthMin)) {
    throw new AppError('INVALID_INPUT', `Unsupported lengthMin: ${lengthMin}`);
  }
  const { nowMs, uptimeMs } = readClocks(clock);
  return { id: createId(), startAt: nowMs, startUptimeMs: uptimeMs, lengthMin };
}

/** Measured by uptime, so changing the wall clock does not finish a session. */
export function getBreathworkElapsedMs({ clock }, session) {
  return readClocks(clock).uptimeMs - session.startUptimeMs;
}

/** Stores the session and its Credits together. Idempotent. Resolves to the Credits earned. */
export async function completeBreathwork(context, session) {
  const lengthMs = session.lengthMin * MINUTE_MS;
  const elapsedMs = getBreathworkElapsedMs(context, session);
  if (elapsedMs < lengthMs) {
    throw new AppError('INVALID_INPUT', `elapsedMs ${elapsedMs} is less than lengthMs ${lengthMs}`);
  }
  let isNewSession = false;
  const credits = await commitWithEarnings(context, async (connection, date) => {
    isNewSession = await insertBreathworkSession(connection, { ...session, date, completed: true });
    const value = await sumCompletedMinutes(connection, date);
    const fetchedAt = context.clock.getNowMs();
    await saveMetrics(connection, [{ source: BREATHWORK_SOURCE, date, value, fetchedAt }]);
  });
  if (isNewSession) {
    // Credits never depend on the health store, so its result is not awaited.
    context.healthSource
      .writeMindful(session.startAt, session.startAt + lengthMs)
      .catch((error) => context.logger.logError('health', error));
  }
  return credits;
}

export function abandonBreathwork({ database, clock }, session) {
  return database.write((connection) =>
    insertBreathworkSession(connection, { ...session, date: getToday(clock), completed: false }),
  );
}
