// Reads what the system enforces. A failed read is logged and never stops the apps from locking.

import { isSameBoot } from '../../domain/deadline';
import { calculateEnforcedRemainingMs, hasSystemLiftedShield } from '../../domain/enforcement';
import { AppError } from '../../domain/errors';
import { getBlockSet, updateBlockSet } from '../../models/blockSetModel';
import { getActiveSession } from '../../models/unlockSessionModel';
import { readScreenTimeAccess } from '../system/accessService';
import { readClocks } from '../system/clock';
import { resolveOrLog } from '../system/loggedCalls';
import { confirmPendingPurchase } from './sessionTransactions';

const COUNT_NAMES = ['appCount', 'categoryCount', 'webDomainCount'];

/** Resolves to the result of `promise`, or to `null` after logging its failure. */
export function catchAndLog(context, promise) {
  return resolveOrLog(context, promise, { scope: 'lock' });
}

export async function readEnforcement(context) {
  const enforcement = await catchAndLog(context, context.screenTime.getEnforcementStatus());
  // `remainingMs` differs on every read, and a change of the status reloads the snapshot.
  if (enforcement) context.status.update({ enforcement: { ...enforcement, remainingMs: null } });
  return enforcement;
}

/**
 * Resolves to the active `session` or `null`, and its `remainingMs` at `clocks`. After a reboot or
 * an interrupted purchase, the system's record completes the database's. `isUnverified` is true if
 * that record is unreadable after a reboot, when the system may already have ended the session.
 */
export async function inspectSession(context) {
  const { database, clock } = context;
  let session = await database.read(getActiveSession);
  if (!session) return { session, remainingMs: 0, clocks: readClocks(clock), isUnverified: false };

  const isPending = session.pendingCost > 0;
  const hasRebooted = !isSameBoot(session, readClocks(clock));
  const enforcement = isPending || hasRebooted ? await readEnforcement(context) : null;
  if (isPending && hasSystemLiftedShield(session, enforcement)) {
    session = { ...session, pendingMinutes: 0, pendingCost: 0 };
    await catchAndLog(
      context,
      database.write((connection) => confirmPendingPurchase(connection, session)),
    );
  }
  const clocks = readClocks(clock);
  const remainingMs = calculateEnforcedRemainingMs(session, clocks, enforcement);
  const isUnverified = hasRebooted && enforcement === null && remainingMs > 0;
  return { session, remainingMs, clocks, isUnverified };
}

/** `inspectSession` for a caller that can open the apps. Rejects if the session `isUnverified`. */
export async function verifySession(context) {
  const inspection = await inspectSession(context);
  if (inspection.isUnverified) {
    throw new AppError('SHIELD_FAILED', 'The enforcement status is unreadable after a reboot');
  }
  return inspection;
}

/** Resolves to whether the system can lock `blockSet`, and flags one whose token it has voided. */
export async function checkLockability(context, blockSet) {
  const { screenTime } = context;
  const [access, isValid] = await Promise.all([
    catchAndLog(context, readScreenTimeAccess(context)),
    blockSet && catchAndLog(context, screenTime.isSelectionValid(blockSet.selectionToken)),
  ]);
  if (!blockSet || blockSet.needsReselection) return false;

  const isRevoked = access?.isGranted === false;
  const isVoided =
    isValid === false || (isRevoked && screenTime.capabilities.invalidatesTokensOnRevoke);
  if (isVoided) await recordVoidedSelection(context, blockSet.selectionToken);
  return !isRevoked && !isVoided;
}

async function recordVoidedSelection({ database, status }, token) {
  try {
    await database.write((connection) =>
      updateBlockSet(connection, { needsReselection: true }, token),
    );
  } catch (error) {
    // The BlockSet still reads as valid, so only the status shows that nothing is locked.
    status.update({ hasShieldFailed: true });
    throw error;
  }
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
