// Fails any test during which a translation key or an interpolation value was missing.

import { i18n } from '../../src/locales/i18n';

const missingTranslations = [];

Object.assign(i18n.options, {
  saveMissing: true,
  saveMissingPlurals: false,
  missingKeyHandler: (languages, namespace, key) => missingTranslations.push(key),
  missingInterpolationHandler(text, [placeholder]) {
    missingTranslations.push(`${placeholder} in "${text}"`);
  },
});

/** Returns what was missing since the last call. */
export function consumeMissingTranslations() {
  return missingTranslations.splice(0);
}

afterEach(() => {
  expect({ missingTranslations: consumeMissingTranslations() }).toEqual({
    missingTranslations: [],
  });
});
