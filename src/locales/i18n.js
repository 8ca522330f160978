import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import activity from './en/activity.json';
import android from './en/android.json';
import breathwork from './en/breathwork.json';
import clock from './en/clock.json';
import common from './en/common.json';
import diagnostics from './en/diagnostics.json';
import earn from './en/earn.json';
import generalErrors from './en/errors/general.json';
import limitErrors from './en/errors/limits.json';
import lockErrors from './en/errors/lock.json';
import readingErrors from './en/errors/reading.json';
import home from './en/home.json';
import ios from './en/ios.json';
import limits from './en/limits.json';
import lock from './en/lock.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import picker from './en/picker.json';
import privacy from './en/privacy.json';
import reading from './en/reading.json';
import rules from './en/rules.json';
import settings from './en/settings.json';
import shield from './en/shield.json';
import source from './en/source.json';
import sources from './en/sources.json';
import stats from './en/stats.json';
import strictMode from './en/strictMode.json';
import system from './en/system.json';
import unlock from './en/unlock.json';

const translation = {
  activity,
  android,
  breathwork,
  clock,
  common,
  diagnostics,
  earn,
  errors: { ...generalErrors, ...limitErrors, ...lockErrors, ...readingErrors },
  home,
  ios,
  limits,
  lock,
  onboarding,
  paywall,
  picker,
  privacy,
  reading,
  rules,
  settings,
  shield,
  source,
  sources,
  stats,
  strictMode,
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
