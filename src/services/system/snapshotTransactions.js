import { getWallTimeMs } from '../../domain/dates';
import { getFormatSettings } from '../../locales/format';
import { listLatestEntries } from '../../models/ledgerEntryModel';
import { getBalance, getCreditTotals } from '../../models/ledgerTotalModel';
import { getDismissalDates } from '../../models/noticeDismissalModel';
import { loadProStatus } from '../billing/entitlementTransactions';
import { findEarningResumeTime } from '../earning/calendarTransactions';
import { loadEarningSnapshot } from '../earning/earningSnapshotTransactions';
import { loadReadingSnapshot } from '../earning/readingSnapshotTransactions';
import { loadLock } from '../unlock/lockTransactions';
import { loadPolicySnapshot } from '../unlock/policySnapshotTransactions';
import { getToday } from './clock';

const LATEST_ENTRY_COUNT = 4;

/** Reads the snapshot. Each function whose result is spread documents the fields that it adds. */
export async function readSnapshot(connection, context) {
  const nowMs = context.clock.getNowMs();
  const today = getToday(context.clock);
  const lock = await loadLock(connection, context);
  const earning = await loadEarningSnapshot(connection, context, today);
  return {
    ...lock,
    ...earning,
    ...(await loadProStatus(connection, context)),
    ...(await loadReadingSnapshot(connection, context, earning)),
    ...(await loadPolicySnapshot(connection, context, lock)),
    // When a date that cannot earn starts to, or `null`.
    earningResumesAt: await findEarningResumeTime(connection, context.clock),
    // The Credits that can be spent.
    balance: await getBalance(connection),
    // `{ earned, spent }` on today's date.
    todayTotals: await getCreditTotals(connection, { fromDate: today, toDate: today }),
    // The newest ledger entries, newest first.
    latestEntries: await listLatestEntries(connection, LATEST_ENTRY_COUNT),
    // The date on which each notice was last dismissed, by its id.
    dismissalDates: await getDismissalDates(connection),
    // Included so that a change of zone or format renders every time and number again.
    formats: { ...getFormatSettings(), utcOffsetMs: getWallTimeMs(nowMs) - nowMs },
    // The state of `context.status`.
    deviceStatus: context.status.getState(),
    // Whether screen-time access is known to be off.
    isScreenTimeOff: lock.lockState.status === 'noAccess',
  };
}
