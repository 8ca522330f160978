// The migration at index N upgrades a database from version N to N + 1. A released migration is
// never edited: append a new one, and a fixture of the new version under test/fixtures/.

import { VERSION_1 } from './version1';
import { BILLING_SCHEMA } from './version2/billing';
import { CALENDAR_SCHEMA } from './version2/calendar';
import { EARNING_SCHEMA } from './version2/earning';
import { GOALS_SCHEMA } from './version2/goals';
import { HISTORY_SCHEMA } from './version2/history';
import { LIMITS_SCHEMA } from './version2/limits';
import { NOTICES_SCHEMA } from './version2/notices';
import { RULES_SCHEMA } from './version2/rules';
import { UNLOCK_SCHEMA } from './version2/unlock';

const VERSION_2 = [
  BILLING_SCHEMA,
  CALENDAR_SCHEMA,
  EARNING_SCHEMA,
  GOALS_SCHEMA,
  HISTORY_SCHEMA,
  LIMITS_SCHEMA,
  NOTICES_SCHEMA,
  RULES_SCHEMA,
  UNLOCK_SCHEMA,
].join('');

export const MIGRATIONS = [VERSION_1, VERSION_2];
