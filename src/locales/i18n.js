import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import activity from './en/activity.json';
import android from './en/android.json';
import breathwork from './en/breathwork.json';
import common from './en/common.json';
import earn from './en/earn.json';
import errors from './en/errors.json';
import home from './en/home.json';
import ios from './en/ios.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import picker from './en/picker.json';
import privacy from './en/privacy.json';
import rules from './en/rules.json';
import settings from './en/settings.json';
import source from './en/source.json';
import sources from './en/sources.json';
import stats from './en/stats.json';
import system from './en/system.json';
import unlock from './en/unlock.json';

const translation = {
  activity,
  android,
  breathwork,
  common,
  earn,
  errors,
  home,
  ios,
  onboarding,
  paywall,
  picker,
  privacy,
  rules,
  settings,
  source,
  sources,
  stats,
  system,
  unlock,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation } },
  // React Native renders strings as text, so HTML escaping would corrupt app names.
  interpolation: { escapeValue: false },
});
