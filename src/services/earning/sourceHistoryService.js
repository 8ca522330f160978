import { calculateSourceCredits, calculateTargetCredits } from '../../domain/credits';
import { getToday } from '../system/clock';
import { loadEarningSnapshot } from './earningSnapshotTransactions';

const POTENTIAL_DAY_COUNT = 7;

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
