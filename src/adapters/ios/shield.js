import { countSelectedItems } from '../../domain/selectionSummary';
import { findSelectionError, getSelectionSummary } from './selection';

export function assertLockable(deviceActivity, token) {
  const error = findSelectionError(getSelectionSummary(deviceActivity, token), 'lock');
  if (error) throw new Error(`token cannot be shielded: ${error.code} (${error.count} too many)`);
}

/** Shields exactly the selection of `token`. */
export function applyShield(deviceActivity, token) {
  // `blockSelection` adds to a stored blocklist, and only logs a failure.
  deviceActivity.resetBlocks();
  deviceActivity.blockSelection({ activitySelectionToken: token });
  const itemCount = countSelectedItems(getSelectionSummary(deviceActivity, token));
  if (itemCount > 0 && !deviceActivity.isShieldActive()) {
    throw new Error(`isShieldActive is false after blocking ${itemCount} items`);
  }
}

export function removeShield(deviceActivity) {
  deviceActivity.resetBlocks();
  if (deviceActivity.isShieldActive()) throw new Error('isShieldActive is true after resetBlocks');
}
