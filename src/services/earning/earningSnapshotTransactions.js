import { evaluateEarningDay } from '../../domain/earningDay';
import { listBreathworkOptions } from '../../domain/earningPreview';
import { loadBaselineDays } from './baselineTransactions';
import { loadEarningInputs } from './earningTransactions';

/**
 * Loads the result of `evaluateEarningDay` for `today`, with its `earningInputs` for previews.
 * Each source also has the `dailyValues` of the 14 dates before today, oldest first.
 */
export async function loadEarningSnapshot(connection, context, today) {
  const inputs = await loadEarningInputs(connection, context, today);
  const daysBySourceId = await loadBaselineDays(connection, inputs.sources, today);
  const sources = inputs.sources.map((source) => ({
    ...source,
    dailyValues: daysBySourceId[source.id].map(({ value }) => value),
  }));
  const earningInputs = { ...inputs, sources };
  return {
    ...evaluateEarningDay(earningInputs),
    earningInputs,
    breathworkOptions: listBreathworkOptions(earningInputs, context.clock.getNowMs()),
  };
}
