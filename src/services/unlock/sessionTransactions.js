// The state changes of an unlock session. Each function runs inside the caller's transaction.

import { MINUTE_MS } from '../../domain/dates';
import { appendEntry, findLatestSpend } from '../../models/ledgerEntryModel';
import { insertSession, updateSession } from '../../models/unlockSessionModel';
import { recordUnusedMinutes } from '../../models/unlockUsageModel';
import { createId } from '../../utils/createId';

/** Appends `spend`, and extends `session` or replaces it. Resolves to the active session. */
export async function recordPurchase(connection, { session, spend, deadline }) {
  // Closing can refund the latest spend, so it precedes the new one.
  if (session && !spend.isExtension) await closeSession(connection, session, 'ended');
  await appendEntry(connection, { ...spend, type: 'spend' });
  const purchase = { deadline, minutes: spend.minutes, cost: -spend.amount };
  return spend.isExtension
    ? extendSession(connection, session, purchase)
    : startSession(connection, { ...purchase, startAt: spend.at });
}

async function startSession(connection, { startAt, deadline, minutes, cost }) {
  const session = {
    id: createId(),
    startAt,
    ...deadline,
    minutes,
    cost,
    pendingMinutes: minutes,
    pendingCost: cost,
    state: 'active',
  };
  await insertSession(connection, session);
  return session;
}

async function extendSession(connection, session, { deadline, minutes, cost }) {
  const changes = {
    ...deadline,
    minutes: session.minutes + minutes,
    cost: session.cost + cost,
    pendingMinutes: session.pendingMinutes + minutes,
    pendingCost: session.pendingCost + cost,
  };
  await updateSession(connection, session.id, changes);
  return { ...session, ...changes };
}

export function confirmPendingPurchase(connection, session) {
  return updateSession(connection, session.id, { pendingMinutes: 0, pendingCost: 0 });
}

/** Refunds the unconfirmed purchase and subtracts its minutes from the session. */
export async function refundPendingPurchase(connection, session) {
  const { pendingMinutes, pendingCost } = session;
  // The refund takes the purchase's timestamp, so that no date shows negative spending.
  const { at, date } = await findLatestSpend(connection);
  await appendEntry(connection, {
    at,
    date,
    type: 'refundExpired',
    amount: pendingCost,
    minutes: -pendingMinutes,
  });
  await recordUnusedMinutes(connection, { minutes: pendingMinutes, isRefunded: true });
  await updateSession(connection, session.id, {
    endAt: session.endAt - pendingMinutes * MINUTE_MS,
    endUptimeMs: session.endUptimeMs - pendingMinutes * MINUTE_MS,
    minutes: session.minutes - pendingMinutes,
    cost: session.cost - pendingCost,
    pendingMinutes: 0,
    pendingCost: 0,
    state: wasShieldLifted(session) ? 'active' : 'cancelled',
  });
}

/** Sets the final `state`. A session that never lifted the shield is refunded instead. */
export function closeSession(connection, session, state) {
  return wasShieldLifted(session)
    ? updateSession(connection, session.id, { state })
    : refundPendingPurchase(connection, session);
}

/** Closes the session early. The whole minutes of `remainingMs` no longer count as unlocked. */
export async function cancelSession(connection, session, remainingMs) {
  if (wasShieldLifted(session)) {
    const minutes = Math.min(session.minutes, Math.floor(remainingMs / MINUTE_MS));
    await recordUnusedMinutes(connection, { minutes, isRefunded: false });
  }
  await closeSession(connection, session, 'cancelled');
}

function wasShieldLifted(session) {
  return session.pendingMinutes < session.minutes;
}
