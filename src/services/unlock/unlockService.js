import { MINUTE_MS, SECOND_MS } from '../../domain/dates';
import { createDeadline, DEADLINE_TOLERANCE_MS } from '../../domain/deadline';
import { AppError } from '../../domain/errors';
import { getBlockSet } from '../../models/blockSetModel';
import { hasEntry } from '../../models/ledgerEntryModel';
import { updateSession } from '../../models/unlockSessionModel';
import { createEntryTimestamp, getRemainingMs, readClocks } from '../system/clock';
import {
  catchAndLog,
  checkLockability,
  inspectSession,
  readEnforcement,
  refreshBlockSetCounts,
  verifySession,
} from './enforcementService';
import { quotePurchase } from './purchaseTransactions';
import { cancelSession, recordPurchase } from './sessionTransactions';
import { liftShield, reconcileShield, runShieldOperation, waitBriefly } from './shieldService';

// With the timeout of `unshield` and the brief waits after it, a purchase ends within 15 seconds.
const CHARGE_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Buys `request.minutes` of access, extending the active session if there is one. The end is
 * scheduled before the charge and the shield is lifted after it, so the apps are never open without
 * an end. Repeating a call with the same `request.purchaseId` buys nothing more.
 */
export async function purchaseUnlock(context, request) {
  const chargeTimer = startChargeTimer();
  const purchase = waitBriefly(context, refreshLockState(context)).then(() =>
    runShieldOperation(context, () => executePurchase(context, request, chargeTimer)),
  );
  const hasEndMoved = await Promise.race([purchase, chargeTimer.expiry]).finally(chargeTimer.stop);
  await waitBriefly(context, hasEndMoved ? reconcileShield(context) : readEnforcement(context));
}

/** Locks the apps now, without a refund. If the shield fails, the session continues. */
export async function cancelUnlock(context) {
  const { database, screenTime, status } = context;
  await runShieldOperation(context, async () => {
    const { session, remainingMs } = await inspectSession(context);
    if (!session) return;
    const blockSet = await database.read(getBlockSet);
    await screenTime.shield(blockSet.selectionToken).catch((cause) => {
      throw new AppError('SHIELD_FAILED', 'screenTime.shield failed', { cause });
    });
    await database.write((connection) => cancelSession(connection, session, remainingMs));
    status.update({ hasShieldFailed: false });
  });
  await waitBriefly(context, readEnforcement(context));
}

async function refreshLockState(context) {
  const blockSet = await context.database.read(getBlockSet);
  if (!blockSet) return;
  await Promise.all([checkLockability(context, blockSet), refreshBlockSetCounts(context)]);
}

/** Resolves to whether the session now ends later than the system's schedule. */
async function executePurchase(context, request, chargeTimer) {
  const { database, clock } = context;
  const { minutes, purchaseId, emergency } = request;
  const idempotencyKey = `purchase:${purchaseId}`;
  if (await database.read((connection) => hasEntry(connection, idempotencyKey))) return false;

  const { session, remainingMs, clocks } = await verifySession(context);
  const { cost, token, countedDate } = await database.read((connection) =>
    quotePurchase(connection, context, { minutes, emergency, remainingMs }),
  );
  const deadline = createDeadline(clocks, remainingMs + minutes * MINUTE_MS);
  chargeTimer.assertNotExpired();
  await scheduleEnd(context, deadline, token);
  chargeTimer.assertNotExpired();
  chargeTimer.stop();

  const isExtension = remainingMs > 0;
  const spend = {
    ...createEntryTimestamp(clock),
    amount: -cost,
    minutes,
    idempotencyKey,
    countedDate,
    isExtension,
    isEmergency: Boolean(emergency),
  };
  const paidSession = await database.write((connection) =>
    recordPurchase(connection, { session, spend, deadline }),
  );
  const liftClocks = readClocks(clock);
  await liftShield(context, paidSession);

  // The apps stayed locked while the system was slow, so the minutes start when they opened.
  if (isExtension || liftClocks.uptimeMs - clocks.uptimeMs <= DEADLINE_TOLERANCE_MS) return false;
  const laterDeadline = createDeadline(liftClocks, minutes * MINUTE_MS);
  await catchAndLog(
    context,
    database.write((connection) => updateSession(connection, paidSession.id, laterDeadline)),
  );
  return true;
}

async function scheduleEnd({ screenTime, clock }, deadline, token) {
  try {
    await screenTime.scheduleEnd(deadline.endAt, token);
  } catch (cause) {
    if (cause.code === 'SCREEN_TIME_DENIED') throw cause;
    throw new AppError('UNLOCK_FAILED', 'screenTime.scheduleEnd failed', { cause });
  }
  if (getRemainingMs(clock, deadline) < MINUTE_MS) {
    throw new AppError('UNLOCK_FAILED', 'screenTime.scheduleEnd replied too close to endAt');
  }
}

/** `expiry` rejects after `CHARGE_TIMEOUT_MS` unless `stop` is called first. */
function startChargeTimer() {
  let timeoutError = null;
  let timer;
  const expiry = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      timeoutError = new AppError('UNLOCK_FAILED', 'The purchase exceeded CHARGE_TIMEOUT_MS');
      reject(timeoutError);
    }, CHARGE_TIMEOUT_MS);
  });
  return {
    expiry,
    stop: () => clearTimeout(timer),
    assertNotExpired() {
      if (timeoutError) throw timeoutError;
    },
  };
}
