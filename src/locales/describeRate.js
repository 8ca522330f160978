import { formatNumber } from './format';
import { i18n } from './i18n';

// Half of a baseline can be a quarter of a minute, which is worth several Credits.
const DECIMAL_COUNT_BY_UNIT = { min: 2, h: 2, kcal: 1, steps: 0 };
const MAX_RATE_DECIMAL_COUNT = 3;
const MAX_ERROR_CREDITS = 0.25;

/** Formats a baseline or another input of the rate formula, without its unit. */
export function formatFormulaValue(value, unit) {
  return formatNumber(value, DECIMAL_COUNT_BY_UNIT[unit]);
}

export function formatFormulaQuantity(value, unit) {
  const amount = formatFormulaValue(value, unit);
  return i18n.t(`common.quantity.${unit}`, { count: value, amount });
}

/** Returns, for example, "175 steps earn 1 Credit" or "1 min earns 16 Credits". */
export function describeRate({ ratePerUnit, unit, maxCredits }) {
  const isPerCredit = ratePerUnit < 1;
  const exactAmount = isPerCredit ? 1 / ratePerUnit : ratePerUnit;
  const count = roundRate(exactAmount, maxCredits);
  return i18n.t(`earn.rate.${isPerCredit ? 'perCredit' : 'perUnit'}.${unit}`, {
    count,
    amount: formatNumber(count, MAX_RATE_DECIMAL_COUNT),
  });
}

/** Rounds `amount` to the fewest decimals that still reproduce `maxCredits` when multiplied out. */
function roundRate(amount, maxCredits) {
  for (let decimalCount = 0; decimalCount < MAX_RATE_DECIMAL_COUNT; decimalCount += 1) {
    const roundedAmount = Number(amount.toFixed(decimalCount));
    const errorCredits = (Math.abs(roundedAmount - amount) / amount) * maxCredits;
    if (errorCredits < MAX_ERROR_CREDITS) return roundedAmount;
  }
  return Number(amount.toFixed(MAX_RATE_DECIMAL_COUNT));
}
