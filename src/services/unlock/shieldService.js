import { AppError } from '../../domain/errors';
import { calculateRemainingMs, createDeadline, hasDeadlineDrifted } from '../../domain/deadline';
import { getBlockSet, updateBlockSet } from '../../models/blockSetModel';
import { getActiveSession, updateSession } from '../../models/unlockSessionModel';
import { settleAll } from '../../utils/async';
import { readScreenTimeAccess } from '../system/accessService';
import { readClocks } from '../system/clock';
import { closeSession, confirmPendingPurchase, refundPendingPurchase } from './sessionTransactions';

/** Makes the system's shield agree with the database. Idempotent. */
export function reconcileShield(context) {
  return context.enqueueSystemTask(() => reconcileInsideQueue(context));
}

/** Runs `operation` with no other shield change in progress, and reconciles if it fails. */
export function runShieldOperation(context, operation) {
  return context.enqueueSystemTask(async () => {
    try {
      return await operation();
    } catch (error) {
      // The caller needs the operation's error; `hasShieldFailed` reports a failed reconciliation.
      await reconcileInsideQueue(context).catch((cause) =>
        context.logger.logError('shield', cause),
      );
      throw error;
    }
  });
}

/** Lifts the shield for a paid `session`, and refunds its pending purchase if that fails. */
export async function liftShield({ screenTime, database, logger }, session) {
  const isPending = session.pendingCost > 0;
  try {
    await screenTime.unshield();
  } catch (cause) {
    if (!isPending) throw cause;
    await database.write((connection) => refundPendingPurchase(connection, session));
    throw new AppError('UNLOCK_REFUNDED', 'screenTime.unshield failed', { cause });
  }
  if (!isPending) return;
  // The apps are open, so the purchase succeeded. The next reconciliation repeats this write.
  await database
    .write((connection) => confirmPendingPurchase(connection, session))
    .catch((error) => logger.logError('unlock', error));
}

/** Checks and restores the lock, at an open and in the background. */
export function maintainLock(context) {
  // Reconciling restarts enforcement, which would hide that it had stopped.
  return checkForInterruption(context).finally(() => reconcileShield(context));
}

async function checkForInterruption({ screenTime, status }) {
  const interruptedAt = await screenTime.consumeInterruption();
  if (interruptedAt !== null) status.update({ interruptedAt });
}

export function dismissInterruption({ status }) {
  status.update({ interruptedAt: null });
}

async function reconcileInsideQueue(context) {
  try {
    await applyStoredState(context).catch((error) => {
      if (error.code !== 'UNLOCK_REFUNDED') throw error;
      return applyStoredState(context);
    });
    context.status.update({ hasShieldFailed: false });
  } catch (cause) {
    if (cause.code === 'WRITE_FAILED' || cause.code === 'DATABASE_CLOSED') throw cause;
    context.status.update({ hasShieldFailed: true });
    throw new AppError('SHIELD_FAILED', `Reconciliation failed: ${cause.message}`, { cause });
  }
}

async function applyStoredState(context) {
  const { database, screenTime, clock } = context;
  const { isGranted } = await readScreenTimeAccess(context);
  const blockSet = await database.read(getBlockSet);
  if (!blockSet) return;
  const session = await database.read(getActiveSession);
  const clocks = readClocks(clock);
  const token = blockSet.selectionToken;

  if (!isGranted) await flagInvalidatedSelection(context, blockSet);
  if (session && calculateRemainingMs(session, clocks) > 0) {
    const alignedSession = await alignDeadline(database, session, clocks);
    if (!isGranted) return;
    await screenTime.scheduleEnd(alignedSession.endAt, token);
    await liftShield(context, alignedSession);
    return;
  }
  // Neither step waits for the other: a full disk must not leave the apps open.
  await settleAll([
    isGranted && screenTime.shield(token),
    session && database.write((connection) => closeSession(connection, session, 'ended')),
  ]);
}

async function alignDeadline(database, session, clocks) {
  if (!hasDeadlineDrifted(session, clocks)) return session;
  const deadline = createDeadline(clocks, calculateRemainingMs(session, clocks));
  await database.write((connection) => updateSession(connection, session.id, deadline));
  return { ...session, ...deadline };
}

async function flagInvalidatedSelection({ database, screenTime }, blockSet) {
  if (!screenTime.capabilities.invalidatesTokensOnRevoke || blockSet.needsReselection) return;
  await database.write((connection) => updateBlockSet(connection, { needsReselection: true }));
}
