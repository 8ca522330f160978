import { enableAppTimeSource } from '../../dev/scenarios/setUpUser';
import { WORKING_WEEKDAYS } from '../../src/domain/rules';
import { setRuleEnabled } from '../../src/services/earning/ruleService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveBlockedPeriod } from '../../src/services/unlock/limitService';
import { enableLimits, enableStrictMode } from './limits';
import { NIGHT } from './unlockPolicy';
import { saveTestRule } from './userActions';
import { createProUser } from './users';

/**
 * Resolves to the context of a monthly Pro user under strict mode. Steps, Reading and Language are
 * on, `testRule` is on, `disabledRule` is off, and Night covers the period `covered`.
 */
export async function createStrictUser() {
  const { context } = await createProUser(['steps'], { productId: 'pro.monthly' });
  await enableAppTimeSource(context, 'reading', ['Books', 'Longform']);
  await enableAppTimeSource(context, 'language', ['Lingo']);
  await saveTestRule(context, { weekdays: WORKING_WEEKDAYS });
  await saveTestRule(context, { id: 'disabledRule' });
  await setRuleEnabled(context, 'disabledRule', false);
  await enableLimits(context);
  await saveBlockedPeriod(context, { ...NIGHT, id: 'covered', startMinute: 60, endMinute: 120 });
  await enableStrictMode(context);
  await handleAppOpen(context);
  return context;
}
