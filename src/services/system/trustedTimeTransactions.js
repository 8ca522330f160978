import { advanceAnchor, getTrustedNowMs } from '../../domain/trustedTime';
import { getClockAnchor, updateClockAnchor } from '../../models/clockAnchorModel';
import { readClocks } from './clock';

/** Loads the `clockAnchor`, and the `nowMs` of `getTrustedNowMs`. */
export async function loadTrustedTime(connection, clock) {
  const clockAnchor = await getClockAnchor(connection);
  return { clockAnchor, nowMs: getTrustedNowMs(clockAnchor, readClocks(clock)) };
}

/** Stores a reboot or a clock change, so that later runs can measure from it. */
export async function recordClock(connection, clock) {
  const anchor = await getClockAnchor(connection);
  await saveChangedAnchor(connection, anchor, advanceAnchor(anchor, readClocks(clock)));
}

export async function saveChangedAnchor(connection, storedAnchor, anchor) {
  const hasChanged = Object.keys(anchor).some((key) => anchor[key] !== storedAnchor[key]);
  if (hasChanged) await updateClockAnchor(connection, anchor);
}
