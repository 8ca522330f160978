import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import android from './en/android.json';
import common from './en/common.json';
import ios from './en/ios.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: { android, common, ios } } },
  // React Native renders strings as text, so HTML escaping would corrupt app names.
  interpolation: { escapeValue: false },
});
