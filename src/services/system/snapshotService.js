import { getWallTimeMs } from '../../domain/dates';
import { areBreathworkOptionsOutdated } from '../../domain/earningPreview';
import { evaluateProStatus } from '../../domain/entitlement';
import { getTrustedNowMs } from '../../domain/trustedTime';
import { isPolicyOutdated } from '../unlock/policySnapshotTransactions';
import { getRemainingMs, getToday, readClocks } from './clock';
import { SNAPSHOT_QUERY_KEY } from './queryCache';
import { readSnapshot } from './snapshotTransactions';

/** Loads the current state that the screens and the system show, in time independent of history. */
export function loadSnapshot(context) {
  return context.database.read((connection) => readSnapshot(connection, context));
}

/** Returns the options of the one query that the screens and the system subscriber share. */
export function createSnapshotQuery(context) {
  return {
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: () => context.database.readCached((connection) => readSnapshot(connection, context)),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

/** Resolves to a snapshot that includes every change so far, loading one only if necessary. */
export async function fetchSnapshot(context) {
  await context.queryCache.flushChanges();
  return context.queryCache.client.fetchQuery(createSnapshotQuery(context));
}

/** Whether time has passed a moment at which `snapshot` changes without a write. */
export function isSnapshotOutdated({ clock }, snapshot) {
  const clocks = readClocks(clock);
  const proStatus = evaluateProStatus(
    snapshot.entitlement,
    getTrustedNowMs(snapshot.clockAnchor, clocks),
  );
  return (
    getToday(clock) !== snapshot.today ||
    getWallTimeMs(clocks.nowMs) - clocks.nowMs !== snapshot.formats.utcOffsetMs ||
    (snapshot.session !== null && getRemainingMs(clock, snapshot.session) === 0) ||
    proStatus.isRenewalPending !== snapshot.isRenewalPending ||
    (snapshot.earningResumesAt !== null && snapshot.earningResumesAt <= clocks.nowMs) ||
    areBreathworkOptionsOutdated(snapshot.breathworkOptions, clocks.nowMs) ||
    isPolicyOutdated(clock, snapshot)
  );
}
