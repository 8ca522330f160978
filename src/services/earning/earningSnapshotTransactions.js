import {
  dependsOnDeviceData,
  evaluateEarningDay,
  listBreathworkOptions,
} from '../../domain/earningDay';
import { loadEarningInputs } from './earningTransactions';

/** Loads the result of `evaluateEarningDay` for `today`, with its `earningInputs` for previews. */
export async function loadEarningSnapshot(connection, context, today) {
  const earningInputs = await loadEarningInputs(connection, context, today);
  const day = evaluateEarningDay(earningInputs);
  return {
    ...day,
    earningInputs,
    breathworkOptions: listBreathworkOptions(earningInputs),
    // Whether any source or rule earns from health or app-time data.
    dependsOnDeviceData: dependsOnDeviceData(day),
  };
}
