import {
  dependsOnDeviceData,
  evaluateEarningDay,
  listBreathworkOptions,
} from '../domain/earningDay';
import { isProActive } from '../domain/entitlement';
import { calculateAffordableMinutes } from '../domain/unlock';
import { getBlockSet } from '../models/blockSetModel';
import { listLatestEntries } from '../models/ledgerEntryModel';
import { getBalance, getTotals } from '../models/ledgerTotalModel';
import { getActiveSession } from '../models/unlockSessionModel';
import { getRemainingMs, getToday } from './clockService';
import { loadEarningInputs } from './earningService';

const LATEST_ENTRY_COUNT = 4;

/** Loads the current state that the screens show. Its cost does not depend on the history's size. */
export function loadSnapshot(context) {
  return context.database.read(async (connection) => {
    const today = getToday(context.clock);
    const inputs = await loadEarningInputs(connection, context, today);
    const { profile, entitlement, isPro, deviceStatus } = inputs;
    const day = evaluateEarningDay(inputs);
    const balance = await getBalance(connection);
    const session = await getActiveSession(connection);
    const latestEntries = await listLatestEntries(connection, LATEST_ENTRY_COUNT);
    return {
      ...day,
      entitlement,
      deviceStatus,
      balance,
      // Changes whenever Stats or Activity would load something different.
      ledgerRevision: `${today}:${isPro}:${latestEntries[0]?.sequence}`,
      affordableMinutes: calculateAffordableMinutes({ ...profile, balance }),
      session: getRemainingMs(context.clock, session) > 0 ? session : null,
      blockSet: await getBlockSet(connection),
      todayTotals: await getTotals(connection, { fromDate: today, toDate: today }),
      latestEntries,
      breathworkOptions: listBreathworkOptions(inputs),
      dependsOnDeviceData: dependsOnDeviceData(day),
      hasLapsed: !isPro && entitlement.productId !== null,
      isScreenTimeOff: deviceStatus.screenTimeAccess?.isGranted === false,
    };
  });
}

/** Whether midnight, the end of the unlock or the expiry of Pro has passed since `snapshot`. */
export function isSnapshotOutdated({ clock }, snapshot) {
  return (
    getToday(clock) !== snapshot.today ||
    (snapshot.session !== null && getRemainingMs(clock, snapshot.session) === 0) ||
    isProActive(snapshot.entitlement, clock.getNowMs()) !== snapshot.isPro
  );
}
