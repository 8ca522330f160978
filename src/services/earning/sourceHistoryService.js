import { evaluateBaseline } from '../../domain/baseline';
import { calculateSourceCredits, calculateTargetCredits } from '../../domain/credits';
import { listSources } from '../../models/earnSourceModel';
import { getToday } from '../system/clock';
import { loadBaselineDays } from './baselineTransactions';
import { loadEarningSnapshot } from './earningSnapshotTransactions';

const POTENTIAL_DAY_COUNT = 7;

/** Returns the 14 `days` that end today, and the `basis` of the baseline. */
export function loadSourceHistory(context, sourceId) {
  return context.database.read(async (connection) => {
    const today = getToday(context.clock);
    const sources = await listSources(connection, today);
    const { goal, value } = sources.find(({ id }) => id === sourceId);
    const { [sourceId]: pastDays } = await loadBaselineDays(connection, [{ id: sourceId }], today);
    const { basis } = evaluateBaseline({ dailyValues: pastDays.map((day) => day.value), goal });
    return { days: [...pastDays.slice(1), { date: today, value }], basis };
  });
}

/**
 * Resolves to the Credits that the 7 dates before today would have earned with the source enabled,
 * at its current goal and baseline. Resolves to `null` when none of them has data.
 */
export async function loadSourcePotential(context, sourceId) {
  const { sources, profile } = await context.database.read((connection) =>
    loadEarningSnapshot(connection, context, getToday(context.clock)),
  );
  const { dailyValues, goal, baseline, shareCount } = sources.find(({ id }) => id === sourceId);
  const values = dailyValues.slice(-POTENTIAL_DAY_COUNT).filter((value) => value !== null);
  if (values.length === 0) return null;
  const targetCredits = calculateTargetCredits(profile, shareCount);
  return values
    .map((value) => calculateSourceCredits({ value, goal, baseline, targetCredits }))
    .reduce((total, credits) => total + credits);
}
