import { evaluateBaseline } from '../../domain/baseline';
import { listSources } from '../../models/earnSourceModel';
import { getToday } from '../system/clock';
import { loadBaselineDays } from './baselineTransactions';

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
