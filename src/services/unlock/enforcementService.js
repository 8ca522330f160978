// Reads what the system enforces. A failed read is logged and never stops a change to the shield.

import { hasSystemLiftedShield, calculateEnforcedRemainingMs } from '../../domain/enforcement';
import { isSameBoot } from '../../domain/deadline';
import { getBlockSet, updateBlockSet } from '../../models/blockSetModel';
import { getActiveSession } from '../../models/unlockSessionModel';
import { readScreenTimeAccess } from '../system/accessService';
import { readClocks } from '../system/clock';
import { confirmPendingPurchase } from './sessionTransactions';

const COUNT_NAMES = ['appCount', 'categoryCount', 'webDomainCount'];

/** Resolves to the result of `promise`, or to `null` after logging its failure. */
export function catchAndLog({ logger }, promise) {
  return promise.catch((error) => {
    logger.logError('lock', error);
    return null;
  });
}

export async function readEnforcement(context) {
  const enforcement = await catchAndLog(context, context.screenTime.getEnforcementStatus());
  // `remainingMs` differs on every read, and a change of the status reloads the snapshot.
  if (enforcement) context.status.update({ enforcement: { ...enforcement, remainingMs: null } });
  return enforcement;
}

/**
 * Resolves to the active `session` or `null`, and its `remainingMs` at `clocks`. After a reboot or
 * an interrupted purchase, the system's record completes the database's.
 */
export async function inspectSession(context) {
  const { database, clock } = context;
  let session = await database.read(getActiveSession);
  if (!session) return { session, remainingMs: 0, clocks: readClocks(clock) };

  const isPending = session.pendingCost > 0;
  const needsEnforcement = isPending || !isSameBoot(session, readClocks(clock));
  const enforcement = needsEnforcement ? await readEnforcement(context) : null;
  if (isPending && hasSystemLiftedShield(session, enforcement)) {
    session = { ...session, pendingMinutes: 0, pendingCost: 0 };
    await catchAndLog(
      context,
      database.write((connection) => confirmPendingPurchase(connection, session)),
    );
  }
  const clocks = readClocks(clock);
  return {
    session,
    remainingMs: calculateEnforcedRemainingMs(session, clocks, enforcement),
    clocks,
  };
}

/** Resolves to whether the system can lock `blockSet`, and flags one whose token it has voided. */
export async function checkLockability(context, blockSet) {
  const { database, screenTime } = context;
  const [access, isValid] = await Promise.all([
    catchAndLog(context, readScreenTimeAccess(context)),
    blockSet && catchAndLog(context, screenTime.isSelectionValid(blockSet.selectionToken)),
  ]);
  if (!blockSet || blockSet.needsReselection) return false;

  const isRevoked = access?.isGranted === false;
  const isVoided =
    isValid === false || (isRevoked && screenTime.capabilities.invalidatesTokensOnRevoke);
  if (isVoided) {
    await database.write((connection) =>
      updateBlockSet(connection, { needsReselection: true }, blockSet.selectionToken),
    );
  }
  return !isRevoked && !isVoided;
}

/** Makes the BlockSet's counts follow the apps that are installed now. */
export async function refreshBlockSetCounts({ database, screenTime }) {
  const blockSet = await database.read(getBlockSet);
  if (!blockSet || blockSet.needsReselection) return;
  const summary = await screenTime.getSelectionSummary(blockSet.selectionToken);
  if (COUNT_NAMES.every((name) => summary[name] === blockSet[name])) return;
  const counts = Object.fromEntries(COUNT_NAMES.map((name) => [name, summary[name]]));
  await database.write((connection) => updateBlockSet(connection, counts, blockSet.selectionToken));
}
