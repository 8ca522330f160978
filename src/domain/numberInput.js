import { convertToLatinDigits } from './digits';
import { AppError } from './errors';

const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([ ,.'’])(\d{2,3}\1)*\d{3}$/;
// A grouped integer with digits added or removed, as in "10,00", "7,0000" or ",000".
const EDITED_GROUPED_INTEGER = /^\d*([.,])(\d*\1)*(0|\d{2,})$/;
const INTEGER_AND_FRACTION = /^(.*)[.,](\d*)$/;

/**
 * Parses a number in any common notation, and checks it against `limits`. Returns `{ value }`, or
 * `{ errorCode }` with `empty`, `notNumber`, `ambiguous`, `notWhole`, `tooPrecise` or `outOfRange`.
 */
export function parseNumberInput(text, limits, decimalSeparator) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return limits.isOptional ? { value: null } : { errorCode: 'empty' };

  // "7.000" is seven thousand, unless the field takes decimals and "." is the decimal separator.
  const groupSeparator = normalizedText.match(GROUPED_INTEGER)?.[1];
  const isDecimal = limits.decimalCount > 0 && groupSeparator === decimalSeparator;
  const isGrouped = groupSeparator !== undefined && !isDecimal;
  if (!isGrouped && limits.decimalCount === 0 && EDITED_GROUPED_INTEGER.test(normalizedText)) {
    return { errorCode: 'ambiguous' };
  }
  const value = isGrouped ? parseInteger(normalizedText) : parseDecimal(normalizedText);

  const errorCode = findNumberError(value, limits);
  return errorCode ? { errorCode } : { value };
}

export function assertWithinLimits(name, value, limits) {
  const errorCode = findNumberError(value, limits);
  if (errorCode) throw new AppError('INVALID_INPUT', `${name} is invalid (${errorCode}): ${value}`);
}

function findNumberError(value, { min, max, decimalCount }) {
  if (!Number.isFinite(value)) return 'notNumber';
  if (value < min || value > max) return 'outOfRange';
  if (Number(value.toFixed(decimalCount)) === value) return null;
  return decimalCount === 0 ? 'notWhole' : 'tooPrecise';
}

function normalizeText(text) {
  return convertToLatinDigits(text.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

function parseInteger(text) {
  const isInteger = /^-?\d+$/.test(text) || GROUPED_INTEGER.test(text);
  return isInteger ? Number(text.replace(/[^-\d]/g, '')) : NaN;
}

function parseDecimal(text) {
  const match = text.match(INTEGER_AND_FRACTION);
  if (!match) return parseInteger(text);
  const [, integerText, fractionText] = match;
  if (integerText === '') return Number(`.${fractionText}`);
  const sign = integerText.startsWith('-') ? '-' : '';
  return Number(`${sign}${Math.abs(parseInteger(integerText))}.${fractionText}`);
}
