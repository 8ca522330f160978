import { GOAL_LIMITS_BY_KIND } from '../../src/domain/inputLimits';
import { parseNumberInput } from '../../src/domain/numberInput';
import { configureFormats, formatNumber, getDecimalSeparator } from '../../src/locales/format';

const { steps: STEP_LIMITS, sleep: SLEEP_LIMITS } = GOAL_LIMITS_BY_KIND;

describe.each(['.', ','])('with "%s" as the decimal separator', (decimalSeparator) => {
  const parseSteps = (text) => parseNumberInput(text, STEP_LIMITS, decimalSeparator);
  const parseHours = (text) => parseNumberInput(text, SLEEP_LIMITS, decimalSeparator);

  test.each([
    '7000',
    '7,000',
    '7.000',
    '7 000',
    '7\u00a0000',
    '7\u202f000',
    '7’000',
    "7'000",
    '  7000 ',
    '7, 000',
    '07000',
    '7000.',
    '7,000.00',
    '7.000,00',
    '７０００',
    '٧٬٠٠٠',
    '۷۰۰۰',
    '๗,๐๐๐',
  ])('"%s" is 7,000 steps', (text) => {
    expect(parseSteps(text)).toEqual({ value: 7000 });
  });

  test.each(['7.5', '7,5', '7.50', ' 7 , 5 ', '٧٫٥'])('"%s" is 7.5 hours', (text) => {
    expect(parseHours(text)).toEqual({ value: 7.5 });
  });

  test('three digits after the decimal separator are decimals in a field that takes them', () => {
    expect(parseHours(`7${decimalSeparator}250`)).toEqual({ value: 7.25 });
  });

  test('a third decimal is too precise', () => {
    expect(parseHours(`7${decimalSeparator}125`)).toEqual({ errorCode: 'tooPrecise' });
  });

  test.each([
    ['', 'empty'],
    ['   ', 'empty'],
    ['7k', 'notNumber'],
    ['7e3', 'notNumber'],
    ['0x1B58', 'notNumber'],
    ['Infinity', 'notNumber'],
    ['.', 'notNumber'],
    ['-', 'notNumber'],
    ['70 00', 'notNumber'],
    ['7,,000', 'ambiguous'],
    ['7.0.0', 'ambiguous'],
    ['10,00', 'ambiguous'],
    ['10,0', 'ambiguous'],
    ['7,0000', 'ambiguous'],
    ['7.5000', 'ambiguous'],
    [',000', 'ambiguous'],
    ['1,000,00', 'ambiguous'],
    ['7000,5', 'notWhole'],
    ['-7000', 'outOfRange'],
    ['499', 'outOfRange'],
    ['50,001', 'outOfRange'],
  ])('"%s" steps has the errorCode %s', (text, errorCode) => {
    expect(parseSteps(text)).toEqual({ errorCode });
  });

  test.each([STEP_LIMITS.min, STEP_LIMITS.max])('the limit %d is accepted', (value) => {
    expect(parseSteps(String(value))).toEqual({ value });
  });
});

// A field starts with its value formatted for the device's locale.
test.each([
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'pl-PL',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'mr-IN',
  'ne-NP',
  'my-MM',
  'th-TH-u-nu-thai',
  'dz-BT',
])('numbers formatted for %s are read back', (languageTag) => {
  configureFormats({ languageTag });
  const limits = { min: 0, max: 200_000, decimalCount: 2 };
  for (const value of [0.25, 7.25, 6000, 98_765, 134_000]) {
    expect(parseNumberInput(formatNumber(value, 2), limits, getDecimalSeparator())).toEqual({
      value,
    });
  }
});
