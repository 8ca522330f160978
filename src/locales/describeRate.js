import { formatNumber } from './format';
import { i18n } from './i18n';

// Half of a baseline can be a quarter of a minute, which is worth several Credits.
const DECIMAL_COUNT_BY_UNIT = { min: 2, h: 2, kcal: 1, steps: 0 };
const WHOLE_RATIO_DIVISORS = [1, 2, 3];
const RATE_DECIMAL_COUNTS = [1, 2, 3];
const MAX_RATE_DECIMAL_COUNT = RATE_DECIMAL_COUNTS.at(-1);
const MAX_ERROR_CREDITS = 0.25;

/** Formats a baseline or another input of the rate formula, without its unit. */
export function formatFormulaValue(value, unit) {
  return formatNumber(value, DECIMAL_COUNT_BY_UNIT[unit]);
}

export function formatFormulaQuantity(value, unit) {
  const amount = formatFormulaValue(value, unit);
  return i18n.t(`common.quantity.${unit}`, { count: value, amount });
}

/** Returns, for example, "175 steps earn 1 Credit" or "3 min earn 8 Credits". */
export function describeRate({ ratePerUnit, unit, maxCredits }) {
  const isPerCredit = ratePerUnit < 1;
  const { larger, smaller } = findRatio(isPerCredit ? 1 / ratePerUnit : ratePerUnit, maxCredits);
  const [unitCount, creditCount] = isPerCredit ? [larger, smaller] : [smaller, larger];
  const credits = i18n.t('earn.rate.credits', createCountValues(creditCount));
  return i18n.t(`earn.rate.${unit}`, { ...createCountValues(unitCount), credits });
}

/** Returns, for example, "1 min earns 2 Credits after 5 min". */
export function describeRateWithStart(source) {
  return i18n.t('earn.rateWithStart', {
    rate: describeRate(source),
    start: formatFormulaQuantity(source.startValue, source.unit),
  });
}

function createCountValues(count) {
  return { count, amount: formatNumber(count, MAX_RATE_DECIMAL_COUNT) };
}

/**
 * Returns the simplest ratio for `quotient` that still reproduces `maxCredits` when multiplied
 * out: whole numbers if small ones do, and otherwise the fewest decimals against 1.
 */
function findRatio(quotient, maxCredits) {
  const wholeRatios = WHOLE_RATIO_DIVISORS.map((smaller) => ({
    larger: Math.round(quotient * smaller),
    smaller,
  }));
  const decimalRatios = RATE_DECIMAL_COUNTS.map((decimalCount) => ({
    larger: Number(quotient.toFixed(decimalCount)),
    smaller: 1,
  }));
  const isAccurate = ({ larger, smaller }) =>
    (Math.abs(larger / smaller - quotient) / quotient) * maxCredits < MAX_ERROR_CREDITS;
  return [...wholeRatios, ...decimalRatios].find(isAccurate) ?? decimalRatios.at(-1);
}
