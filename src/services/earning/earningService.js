import { addAwayEarnings, getLastLedgerSequence } from '../../models/awayEarningModel';
import { applyEntitlementToSources } from '../billing/entitlementTransactions';
import { getToday } from '../system/clock';
import { recomputeOutdatedBaselines } from './baselineTransactions';
import { recordDate } from './calendarTransactions';
import { appendDueEarnings, loadEarningInputs } from './earningTransactions';
import { enterStoredReadings } from './storedReadingService';

/**
 * Runs `change(connection, today)` and pays whatever is then due, in one transaction. With `isAway`,
 * Home reports those earnings later. Resolves to the Credits earned.
 */
export async function commitWithEarnings(context, change = async () => {}, { isAway } = {}) {
  await enterStoredReadings(context);
  return context.database.write(async (connection) => {
    const today = getToday(context.clock);
    const sequence = isAway ? await getLastLedgerSequence(connection) : null;
    await recordDate(connection, context.clock);
    await change(connection, today);

    let inputs = await loadEarningInputs(connection, context, today);
    const haveSourcesChanged = await applyEntitlementToSources(connection, inputs);
    const haveBaselinesChanged = await recomputeOutdatedBaselines(connection, inputs);
    if (haveSourcesChanged || haveBaselinesChanged) {
      inputs = await loadEarningInputs(connection, context, today);
    }
    const credits = await appendDueEarnings(connection, inputs, context.clock.getNowMs());
    if (isAway) await addAwayEarnings(connection, sequence);
    return credits;
  });
}
