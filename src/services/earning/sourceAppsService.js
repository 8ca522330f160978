import pTimeout from 'p-timeout';

import { countSelectedItems } from '../../domain/selectionSummary';
import { listSources, updateSource } from '../../models/earnSourceModel';
import { READ_TIMEOUT_MS } from '../system/accessService';
import { getToday } from '../system/clock';
import { commitWithEarnings } from './earningService';
import { refreshAppTime } from './refreshService';
import { loadSource } from './earningTransactions';
import { assertNoBlockSetOverlap, assertNoSourceOverlap } from './overlapService';
import { assertSourceEntitled } from './sourceService';

/**
 * Sets the apps of an app-time source. An empty selection removes them and disables the source.
 * Resolves to the Credits earned.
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
    assertSourceEntitled(source);
    await assertNoBlockSetOverlap(context, newToken);
    await assertNoSourceOverlap(context, newToken, sourceId);
  }

  // Time in the previous apps is paid before the system stops measuring them.
  let credits = source.needsApps ? 0 : await refreshAppTime(context);
  const earlierMinutes = newToken
    ? await pTimeout(screenTime.usage(newToken, today), { milliseconds: READ_TIMEOUT_MS })
    : null;
  credits += await commitWithEarnings(context, async (connection) => {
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
