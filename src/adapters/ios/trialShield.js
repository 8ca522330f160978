import { getSelectionSummary, subtractSelection } from './selection';
import { buildTrialShieldAppearance } from './shieldAppearance';

// The value is the shield that Fairtime shows during a trial. The shield action extension removes
// it when it cancels the trial.
const STORAGE_KEY = 'trialShieldConfiguration';

/**
 * Tests whether a selection covers Fairtime, which iOS does not reveal, by shielding it while the
 * picker is open. If it does, the shield covers the picker until one of its buttons cancels the
 * trial. The trial has its own ManagedSettingsStore, so it can add to the lock but never lift it.
 */
export function createTrialShield({ deviceActivity, nativeModule }) {
  return {
    /** Returns the token of what `token` adds to `previousToken`, or `null` if it adds no app. */
    findAdditions(token, previousToken) {
      const addedToken = subtractSelection(deviceActivity, token, previousToken);
      const { appCount, categoryCount } = getSelectionSummary(deviceActivity, addedToken);
      return appCount + categoryCount > 0 ? addedToken : null;
    },
    start(token) {
      deviceActivity.userDefaultsSet(STORAGE_KEY, buildTrialShieldAppearance(deviceActivity));
      nativeModule.applyTrialShield(token);
    },
    stop() {
      nativeModule.clearTrialShield();
      deviceActivity.userDefaultsRemove(STORAGE_KEY);
    },
    isRunning: () => Boolean(deviceActivity.userDefaultsGet(STORAGE_KEY)),
  };
}
