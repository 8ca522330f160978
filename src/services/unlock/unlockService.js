import { MINUTE_MS } from '../../domain/dates';
import { calculateRemainingMs, createDeadline } from '../../domain/deadline';
import { AppError } from '../../domain/errors';
import { getBlockSet } from '../../models/blockSetModel';
import { appendEntry, hasEntry } from '../../models/ledgerEntryModel';
import { getActiveSession } from '../../models/unlockSessionModel';
import { createEntryTimestamp, getRemainingMs, readClocks } from '../system/clock';
import { quotePurchase } from './purchaseTransactions';
import { cancelSession, closeSession, extendSession, startSession } from './sessionTransactions';
import { liftShield, runShieldOperation } from './shieldService';

/**
 * Buys `minutes` of access, extending the active session if there is one. The end is scheduled
 * before the charge and the shield is lifted after it, so the apps are never open without an end.
 * Repeating a call with the same `purchaseId` buys nothing more.
 */
export function purchaseUnlock(context, request) {
  const { minutes, purchaseId } = request;
  const { database, clock } = context;
  const idempotencyKey = `purchase:${purchaseId}`;

  return runShieldOperation(context, async () => {
    if (await database.read((connection) => hasEntry(connection, idempotencyKey))) return;
    const { cost, token, session, countedDate } = await database.read((connection) =>
      quotePurchase(connection, context, request),
    );
    const clocks = readClocks(clock);
    const remainingMs = session ? calculateRemainingMs(session, clocks) : 0;
    const deadline = createDeadline(clocks, remainingMs + minutes * MINUTE_MS);
    await scheduleEnd(context, deadline.endAt, token);

    const paidSession = await database.write(async (connection) => {
      const entry = {
        type: 'spend',
        amount: -cost,
        minutes,
        idempotencyKey,
        countedDate,
        isExtension: remainingMs > 0,
        isEmergency: Boolean(request.emergency),
      };
      await appendEntry(connection, { ...createEntryTimestamp(clock), ...entry });
      if (remainingMs > 0) return extendSession(connection, session, { deadline, minutes, cost });
      if (session) await closeSession(connection, session, 'ended');
      return startSession(connection, { startAt: clocks.nowMs, deadline, minutes, cost });
    });
    await liftShield(context, paidSession);
  });
}

/** Locks the apps now, without a refund. If the shield fails, the session continues. */
export function cancelUnlock(context) {
  const { database, screenTime, clock } = context;
  return runShieldOperation(context, async () => {
    const session = await database.read(getActiveSession);
    if (!session) return;
    const blockSet = await database.read(getBlockSet);
    await screenTime.shield(blockSet.selectionToken).catch((cause) => {
      throw new AppError('SHIELD_FAILED', 'screenTime.shield failed', { cause });
    });
    await database.write((connection) =>
      cancelSession(connection, session, getRemainingMs(clock, session)),
    );
  });
}

async function scheduleEnd({ screenTime }, endAt, token) {
  try {
    await screenTime.scheduleEnd(endAt, token);
  } catch (cause) {
    if (cause.code === 'SCREEN_TIME_DENIED') throw cause;
    throw new AppError('UNLOCK_FAILED', `scheduleEnd failed for endAt=${endAt}`, { cause });
  }
}
