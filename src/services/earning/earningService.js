import { applyEntitlementToSources } from '../billing/entitlementTransactions';
import { getToday } from '../system/clock';
import { recomputeOutdatedBaselines } from './baselineTransactions';
import { recordDate } from './calendarTransactions';
import { appendDueEarnings, loadEarningInputs } from './earningTransactions';

/**
 * Runs `change(connection, today)` and pays whatever is then due, in one transaction. Resolves to
 * the Credits earned.
 */
export function commitWithEarnings(context, change = async () => {}) {
  return context.database.write(async (connection) => {
    const today = getToday(context.clock);
    await recordDate(connection, context.clock);
    await change(connection, today);

    let inputs = await loadEarningInputs(connection, context, today);
    const haveSourcesChanged = await applyEntitlementToSources(connection, inputs);
    const haveBaselinesChanged = await recomputeOutdatedBaselines(connection, inputs);
    if (haveSourcesChanged || haveBaselinesChanged) {
      inputs = await loadEarningInputs(connection, context, today);
    }
    return appendDueEarnings(connection, inputs, context.clock.getNowMs());
  });
}
