import { explainBaseline } from '../domain/baseline';
import { AppError } from '../domain/errors';
import { GOAL_LIMITS_BY_KIND } from '../domain/limits';
import { assertWithinLimits } from '../domain/numberInput';
import { STEPS_SOURCE_ID } from '../domain/sources';
import { listSources, updateSource } from '../models/earnSourceModel';
import { updateProfile } from '../models/profileModel';
import { loadBaselineDays } from './baselineService';
import { getToday } from './clockService';
import { changeAndBookEarnings, loadEarningDay } from './earningService';

export async function loadSource(connection, context, sourceId, today) {
  const { sources } = await loadEarningDay(connection, context, today);
  const source = sources.find(({ id }) => id === sourceId);
  if (!source) throw new AppError('INVALID_INPUT', `Unknown sourceId: ${sourceId}`);
  return source;
}

export function assertSourceUnlocked(source) {
  if (source.needsPro) throw new AppError('PRO_REQUIRED', `Source ${source.id} requires Pro`);
}

/** Resolves to the Credits booked. */
export function setSourceEnabled(context, sourceId, enabled) {
  return changeAndBookEarnings(context, async (connection, today) => {
    if (enabled) {
      const source = await loadSource(connection, context, sourceId, today);
      assertSourceUnlocked(source);
      if (source.needsApps) throw new AppError('APPS_REQUIRED', `Source ${sourceId} has no apps`);
    }
    await updateSource(connection, sourceId, { enabled });
  });
}

/** Resolves to the Credits booked. */
export function setSourceGoal(context, sourceId, goal) {
  return changeAndBookEarnings(context, async (connection, today) =>
    writeSourceGoal(connection, await loadSource(connection, context, sourceId, today), goal),
  );
}

export async function writeSourceGoal(connection, { id, kind }, goal) {
  assertWithinLimits('goal', goal, GOAL_LIMITS_BY_KIND[kind]);
  // The booking that follows recomputes the baseline, whose limits depend on the goal.
  await updateSource(connection, id, { goal, baselineDate: null });
  if (id === STEPS_SOURCE_ID) await updateProfile(connection, { dailyStepGoal: goal });
}

/** Returns the 14 `days` that end today, and the `basis` of the baseline. */
export function loadSourceHistory(context, sourceId) {
  return context.database.read(async (connection) => {
    const today = getToday(context.clock);
    const sources = await listSources(connection, today);
    const { goal, value } = sources.find(({ id }) => id === sourceId);
    const { [sourceId]: pastDays } = await loadBaselineDays(connection, [{ id: sourceId }], today);
    const { basis } = explainBaseline({ dailyValues: pastDays.map((day) => day.value), goal });
    return { days: [...pastDays.slice(1), { date: today, value }], basis };
  });
}
