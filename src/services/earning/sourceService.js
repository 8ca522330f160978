import { AppError } from '../../domain/errors';
import { updateSource } from '../../models/earnSourceModel';
import { commitSettingsChange } from '../unlock/settingsService';
import { loadSource } from './earningTransactions';
import { writeSourceGoal } from './goalTransactions';
import { refreshSource } from './refreshService';

export function assertSourceEntitled(source) {
  if (source.needsPro) throw new AppError('PRO_REQUIRED', `Source ${source.id} requires Pro`);
}

/** A source that is turned on is read at once. Resolves to the Credits earned. */
export async function setSourceEnabled(context, sourceId, enabled) {
  const credits = await commitSettingsChange(context, async (connection, today) => {
    if (enabled) {
      const source = await loadSource(connection, context, sourceId, today);
      assertSourceEntitled(source);
      if (source.needsApps) throw new AppError('APPS_REQUIRED', `Source ${sourceId} has no apps`);
    }
    await updateSource(connection, sourceId, { enabled });
  });
  return enabled ? credits + (await refreshSource(context, sourceId)) : credits;
}

/** Resolves to the Credits earned. */
export function setSourceGoal(context, sourceId, goal) {
  return commitSettingsChange(context, async (connection, today) =>
    writeSourceGoal(connection, await loadSource(connection, context, sourceId, today), goal),
  );
}
