import { AppError } from './errors';

// The code points of zero in the Arabic, Persian, Devanagari, Bengali and Myanmar scripts.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040];
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([ ,.'’])(\d{2,3}\1)*\d{3}$/;
const INTEGER_AND_FRACTION = /^(.*)[.,](\d*)$/;

/**
 * Parses a number as people type it, and checks it against `limits`. Returns `{ value }`, or
 * `{ errorCode }` with `empty`, `notNumber`, `notWhole`, `tooPrecise` or `outOfRange`.
 */
export function parseNumberInput(text, limits, decimalSeparator) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return limits.isOptional ? { value: null } : { errorCode: 'empty' };

  // "7.000" is seven thousand, unless the field takes decimals and "." is the decimal separator.
  const groupSeparator = normalizedText.match(GROUPED_INTEGER)?.[1];
  const isDecimal = limits.decimalCount > 0 && groupSeparator === decimalSeparator;
  const isGrouped = groupSeparator !== undefined && !isDecimal;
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
  return text
    .normalize('NFKC')
    .replace(/\D/g, convertNativeDigit)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

/** Returns the ASCII form of a digit from another script, and any other `character` unchanged. */
function convertNativeDigit(character) {
  const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => character.charCodeAt(0) - zeroCodePoint);
  return offsets.find((offset) => offset >= 0 && offset <= 9) ?? character;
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
