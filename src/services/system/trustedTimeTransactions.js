import { getTrustedNowMs } from '../../domain/trustedTime';
import { getClockAnchor, updateClockAnchor } from '../../models/clockAnchorModel';
import { readClocks } from './clock';

/** Loads the `clockAnchor`, and the `nowMs` of `getTrustedNowMs`. */
export async function loadTrustedTime(connection, clock) {
  const clockAnchor = await getClockAnchor(connection);
  return { clockAnchor, nowMs: getTrustedNowMs(clockAnchor, readClocks(clock)) };
}

export async function saveChangedAnchor(connection, storedAnchor, anchor) {
  const hasChanged = Object.keys(anchor).some((key) => anchor[key] !== storedAnchor[key]);
  if (hasChanged) await updateClockAnchor(connection, anchor);
}
