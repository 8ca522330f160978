import { listSources, updateSource } from '../models/earnSourceModel';
import { applyTimeout } from '../utils/async';
import { READ_TIMEOUT_MS } from './accessService';
import { getToday } from './clockService';
import { changeAndBookEarnings } from './earningService';
import { refreshAppTime } from './refreshService';
import {
  assertNoLockListOverlap,
  assertNoSourceOverlap,
  countSelectedItems,
} from './selectionService';
import { assertSourceUnlocked, loadSource } from './sourceService';

/**
 * Sets the apps of an app-time source. An empty selection removes them and disables the source.
 * Resolves to the Credits booked.
 */
export async function setSourceApps(context, sourceId, token) {
  const { database, screenTime, clock } = context;
  const today = getToday(clock);
  const source = await database.read((connection) =>
    loadSource(connection, context, sourceId, today),
  );
  const isEmpty = countSelectedItems(await screenTime.getSelectionSummary(token)) === 0;
  const newToken = isEmpty ? null : token;
  if (newToken === source.appSelectionToken) return 0;
  if (newToken) {
    assertSourceUnlocked(source);
    await assertNoLockListOverlap(context, newToken);
    await assertNoSourceOverlap(context, newToken, sourceId);
  }

  // Time in the previous apps is booked before the system stops measuring them.
  let credits = source.needsApps ? 0 : await refreshAppTime(context);
  const earlierMinutes = newToken
    ? await applyTimeout(screenTime.usage(newToken, today), READ_TIMEOUT_MS)
    : null;
  credits += await changeAndBookEarnings(context, async (connection) => {
    const sources = await listSources(connection, today);
    await updateSource(connection, sourceId, {
      appSelectionToken: newToken,
      appsSelectedAt: newToken && clock.getNowMs(),
      ...(isEmpty && { enabled: false, enabledBeforeLapse: clearSuspendedFlag(source) }),
      ...chooseUsageOffset({ sources, sourceId, earlierMinutes, today }),
    });
  });
  return credits + (await refreshAppTime(context));
}

function clearSuspendedFlag(source) {
  return source.enabledBeforeLapse === null ? null : false;
}

/**
 * Once any selection was replaced today, earlier use of the new apps may already have been paid.
 * The offset then keeps the source's value and counts only use from now on.
 */
function chooseUsageOffset({ sources, sourceId, earlierMinutes, today }) {
  const source = sources.find(({ id }) => id === sourceId);
  const isReplacement = source.appSelectionToken !== null;
  if (!isReplacement && sources.every(({ usageOffsetDate }) => usageOffsetDate !== today)) {
    return {};
  }
  return { usageOffsetDate: today, usageOffsetMin: (source.value ?? 0) - (earlierMinutes ?? 0) };
}
