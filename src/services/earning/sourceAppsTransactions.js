import { DAY_MS, getLocalDate } from '../../domain/dates';
import { removeMetricsBefore } from '../../models/dailyMetricModel';
import { saveUsageOffset, updateSource } from '../../models/earnSourceModel';
import { getProfile } from '../../models/profileModel';
import {
  insertReleasedSelection,
  listReleasedSelections,
  removeReleasedSelectionsBefore,
} from '../../models/releasedSelectionModel';
import { loadTrustedTime } from '../system/trustedTimeTransactions';
import { loadStrictMode } from '../unlock/strictModeTransactions';
import { listDateRanges } from './calendarTransactions';
import { loadSource } from './earningTransactions';
import { loadClockSkewMs } from './readingTransactions';

// Travel can make one date longer than 48 hours.
const RELEASE_RETENTION_MS = 3 * DAY_MS;

/**
 * Loads the `source` on the trusted date, that date's `range` in the wall time of the system's
 * usage events, the `releasedSelections` that others held on it, and whether those are complete.
 */
export async function loadAppsChangeInputs(connection, context, sourceId) {
  const { nowMs } = await loadTrustedTime(connection, context.clock);
  const clockSkewMs = await loadClockSkewMs(connection, context.clock);
  const [{ date, startMs, endMs }] = await listDateRanges(connection, [getLocalDate(nowMs)]);
  const selections = await listReleasedSelections(connection);
  return {
    source: await loadSource(connection, context, sourceId, date),
    range: { date, startMs: startMs + clockSkewMs, endMs: endMs + clockSkewMs },
    releasedSelections: selections.filter(
      (selection) => selection.sourceId !== sourceId && selection.releasedAt >= startMs,
    ),
    areReleasesComplete: (await getProfile(connection)).lastVersion1Date !== date,
  };
}

/** Replaces the apps of `source` with `token`, or with none for `null`. */
export async function writeSourceApps(connection, clock, { source, token, offset, removesApps }) {
  if (source.appSelectionToken !== null) {
    await releaseSelection(connection, clock, {
      token: source.appSelectionToken,
      sourceId: source.id,
    });
  }
  // The stored days include the removed apps. What the system still has is read again.
  if (removesApps) await removeMetricsBefore(connection, source.id, offset.date);
  await saveUsageOffset(connection, source.id, offset);
  await updateSource(connection, source.id, {
    appSelectionToken: token,
    appsSelectedAt: token && clock.getNowMs(),
    baselineDate: null,
    historyReadDate: null,
  });
  // Strict mode refuses to turn a source off, but never to lock its last app.
  if (token === null && !(await loadStrictMode(connection, clock)).isHoldingChanges) {
    const enabledBeforeLapse = source.enabledBeforeLapse === null ? null : false;
    await updateSource(connection, source.id, { enabled: false, enabledBeforeLapse });
  }
}

/** Records that the BlockSet (`sourceId` is `null`) or a source held `token` until now. */
export async function releaseSelection(connection, clock, { token, sourceId }) {
  const { nowMs } = await loadTrustedTime(connection, clock);
  await removeReleasedSelectionsBefore(connection, nowMs - RELEASE_RETENTION_MS);
  await insertReleasedSelection(connection, { token, sourceId, releasedAt: nowMs });
}
