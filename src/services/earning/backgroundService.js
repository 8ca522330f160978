import { previewProDay } from '../../domain/earningPreview';
import { findBackgroundError, listEarningSources } from '../../domain/reading';
import { isHealthSource } from '../../domain/sources';
import { removeAwayEarnings } from '../../models/awayEarningModel';
import { settleAll } from '../../utils/async';
import { maintainLock } from '../unlock/shieldService';
import { loadSource } from './earningTransactions';
import { refreshEarnings } from './refreshService';

/** Turns each background trigger on or off, by what the snapshot needs from it. */
export function syncBackgroundReading(context, snapshot) {
  const { backgroundTask, screenTime, healthSource } = context;
  const { entitlement, earningInputs, session } = snapshot;
  // Without a trigger, no background run would ask the store again for an unconfirmed renewal.
  const earningSources = entitlement.isLapseUnconfirmed
    ? listEarningSources(previewProDay(earningInputs))
    : snapshot.earningSources;
  const needsReadings = earningSources.length > 0;
  return settleAll([
    // The task also restores a shield that the system failed to restore after an unlock.
    needsReadings || session ? backgroundTask.register() : backgroundTask.unregister(),
    screenTime.setBackgroundRefresh(needsReadings),
    healthSource.setBackgroundKinds(earningSources.filter(isHealthSource).map(({ kind }) => kind)),
  ]);
}

/** Prompts for what the source's `backgroundError` lacks. Resolves to the Credits earned. */
export async function fixBackgroundReading(context, sourceId) {
  const { database, screenTime, healthSource, status } = context;
  const source = await database.read((connection) => loadSource(connection, context, sourceId));
  if (findBackgroundError(source, status.getState()) === 'serviceStopped') {
    await maintainLock(context);
    const isStillStopped = (await screenTime.getBackgroundStatus()) === 'serviceStopped';
    if (isStillStopped) await screenTime.openSettings('battery');
  } else {
    await healthSource.requestBackgroundAccess();
  }
  return refreshEarnings(context);
}

/** Marks the snapshot's `awayEarnings` as reported. */
export function acknowledgeAwayEarnings({ database }) {
  return database.write(removeAwayEarnings);
}
