import pTimeout from 'p-timeout';

import { getLocalDate } from '../../domain/dates';
import { realignDeadline } from '../../domain/deadline';
import { hasSystemLiftedShield } from '../../domain/enforcement';
import { AppError } from '../../domain/errors';
import { getBlockSet, setInterruptedAt } from '../../models/blockSetModel';
import { insertOutage } from '../../models/lockOutageModel';
import { updateSession } from '../../models/unlockSessionModel';
import { settleAll } from '../../utils/async';
import { recordLockOutage } from '../history/lockOutageService';
import { getRemainingMs, getToday } from '../system/clock';
import {
  catchAndLog,
  checkLockability,
  readEnforcement,
  refreshBlockSetCounts,
  verifySession,
} from './enforcementService';
import { closeSession, confirmPendingPurchase, refundPendingPurchase } from './sessionTransactions';

const FOLLOW_UP_WAIT_MS = 500;
const MAX_LATE_RECONCILIATION_COUNT = 3;
const SHIELD_CALL_NAMES = ['shield', 'scheduleEnd', 'unshield', 'clearAll'].map(
  (methodName) => `screenTime.${methodName}`,
);

/** Checks and restores the lock, at an open and in the background. */
export async function maintainLock(context) {
  await settleAll([
    // Reconciling restarts enforcement, which would hide that it had stopped.
    catchAndLog(context, recordInterruption(context)).then(() => reconcileShield(context)),
    catchAndLog(context, refreshBlockSetCounts(context)),
  ]);
}

export function dismissInterruption({ database }) {
  return database.write((connection) => setInterruptedAt(connection, null));
}

/** Makes the system's shield agree with the database. Idempotent. */
export function reconcileShield(context) {
  return context
    .enqueueSystemTask(() => reconcileInsideQueue(context))
    .finally(() =>
      waitBriefly(context, Promise.all([readEnforcement(context), recordLockOutage(context)])),
    );
}

/** Runs `operation` with no other shield change in progress, and reconciles if it fails. */
export async function runShieldOperation(context, operation) {
  try {
    return await context.enqueueSystemTask(operation);
  } catch (error) {
    await waitBriefly(context, reconcileShield(context));
    throw error;
  }
}

/** Resolves to the result of `promise`, or to `null` if it fails or is slow. It keeps running. */
export function waitBriefly(context, promise) {
  return pTimeout(catchAndLog(context, promise), {
    milliseconds: FOLLOW_UP_WAIT_MS,
    fallback: () => null,
  });
}

/** Lifts the shield for a paid `session`, and refunds its pending purchase if that fails. */
export async function liftShield(context, session) {
  const { screenTime, database, logger } = context;
  if (session.pendingCost === 0) return screenTime.unshield();
  try {
    await screenTime.unshield();
  } catch (cause) {
    // A call can take effect without a reply, and time that was available is not refunded.
    if (!hasSystemLiftedShield(session, await waitBriefly(context, readEnforcement(context)))) {
      await database.write((connection) => refundPendingPurchase(connection, session));
      throw new AppError('UNLOCK_REFUNDED', 'screenTime.unshield failed', { cause });
    }
    logger.logError('lock', cause);
  }
  // The apps are open, so the purchase succeeded. `inspectSession` repeats a failed write.
  await catchAndLog(
    context,
    database.write((connection) => confirmPendingPurchase(connection, session)),
  );
}

/** Removes the shield, the schedule and the native storage, including the shield's text. */
export function clearEnforcement({ screenTime, systemSync }) {
  return screenTime.clearAll().finally(systemSync.resetAppliedCalls);
}

/**
 * Returns `reconcileLateReply(context, call)` for a call that took effect after its timeout. The
 * count is limited, since each reconciliation with a slow adapter produces another late reply.
 */
export function createLateReplyReconciler() {
  let reconciliationCount = 0;
  return async function reconcileLateReply(context, { name }) {
    if (!SHIELD_CALL_NAMES.includes(name)) return;
    if (name === 'screenTime.clearAll') context.systemSync.resetAppliedCalls();
    if (!context.status.getState().hasShieldFailed) reconciliationCount = 0;
    if (reconciliationCount === MAX_LATE_RECONCILIATION_COUNT) return;
    reconciliationCount += 1;
    await reconcileShield(context);
  };
}

async function recordInterruption({ screenTime, database, clock }) {
  const interruptedAt = await screenTime.consumeInterruption();
  if (interruptedAt === null) return;
  await database.write(async (connection) => {
    await setInterruptedAt(connection, interruptedAt);
    await insertOutage(connection, {
      fromDate: getLocalDate(interruptedAt),
      toDate: getToday(clock),
    });
  });
}

async function reconcileInsideQueue(context) {
  try {
    await applyStoredState(context).catch((error) => {
      if (error.code !== 'UNLOCK_REFUNDED') throw error;
      context.logger.logError('lock', error);
      return applyStoredState(context);
    });
    context.status.update({ hasShieldFailed: false });
  } catch (cause) {
    if (cause.code === 'WRITE_FAILED' || cause.code === 'DATABASE_CLOSED') throw cause;
    context.status.update({ hasShieldFailed: true });
    throw new AppError('SHIELD_FAILED', 'Reconciliation failed', { cause });
  }
}

async function applyStoredState(context) {
  const { database, screenTime, clock } = context;
  const blockSet = await database.read(getBlockSet);
  const isLockable = await checkLockability(context, blockSet);
  if (!blockSet) return clearOrphanedShield(context);
  const token = blockSet.selectionToken;
  const { session, remainingMs, clocks } = await verifySession(context);

  if (remainingMs === 0) {
    // Neither step waits for the other: a full disk must not leave the apps open.
    return settleAll([
      isLockable && screenTime.shield(token),
      session && database.write((connection) => closeSession(connection, session, 'ended')),
    ]);
  }

  const deadline = realignDeadline(session, clocks, remainingMs);
  if (deadline) {
    // A full disk must not stop the end from being scheduled.
    await catchAndLog(
      context,
      database.write((connection) => updateSession(connection, session.id, deadline)),
    );
  }
  if (!isLockable) return;
  const alignedSession = { ...session, ...deadline };
  await screenTime.scheduleEnd(alignedSession.endAt, token);
  await liftShield(context, alignedSession);
  // The system may have run the schedule before the shield was lifted.
  if (getRemainingMs(clock, alignedSession) === 0) await applyStoredState(context);
}

/** A shield without a BlockSet remains from a lost database, and no purchase could lift it. */
async function clearOrphanedShield(context) {
  const enforcement = await readEnforcement(context);
  if (enforcement?.isShieldUp || enforcement?.scheduledEndAt) await clearEnforcement(context);
}
