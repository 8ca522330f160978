import { describeSelectionCounts } from './describeSelection';
import { i18n } from './i18n';

/** Returns, for example, "2 apps locked" or "Locking is off". */
export function describeLockState({ status, counts }) {
  return i18n.t(`lock.status.${status}`, { items: counts && describeSelectionCounts(counts) });
}
