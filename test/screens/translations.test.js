import { i18n } from '../../src/locales/i18n';
import { consumeMissingTranslations } from '../support/missingTranslations';

// Every test fails on what these report, which covers each key that a rendered screen asks for.

test('a missing key is reported', () => {
  i18n.t('home.absentKey');
  expect(consumeMissingTranslations()).toEqual(['home.absentKey']);
});

test('a missing interpolation value is reported', () => {
  i18n.t('home.buys');
  expect(consumeMissingTranslations()).toEqual(['{{duration}} in "buys {{duration}}"']);
});

test('a key with an existing fallback key is not reported', () => {
  i18n.t(['errors.ABSENT_CODE', 'errors.UNKNOWN']);
  expect(consumeMissingTranslations()).toEqual([]);
});
