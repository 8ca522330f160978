import { countSelectedItems } from '../../domain/selectionSummary';
import { getBlockSet } from '../../models/blockSetModel';
import { commitWithEarnings } from '../earning/earningService';
import { createStrictModeError, guardSettings, loadStrictMode } from './strictModeTransactions';

/**
 * Commits the user's `change(connection, today)` to a setting, with the earnings that it makes
 * due. Resolves to the Credits earned. Rejects with `STRICT_MODE` if strict mode holds the change.
 */
export function commitSettingsChange(context, change) {
  return commitWithEarnings(context, (connection, today) =>
    guardSettings(connection, { clock: context.clock, today }, () => change(connection, today)),
  );
}

/**
 * Rejects with `STRICT_MODE` if strict mode holds changes, and `token` removes an item from the
 * BlockSet (`sourceId` is `null`) or adds one to a source. A voided selection can always be replaced.
 * Tokens are opaque, so `commitSettingsChange` cannot compare them inside its transaction.
 */
export async function assertSelectionChangeAllowed(context, { sourceId, previousToken, token }) {
  const { database, screenTime, clock } = context;
  if (!previousToken || (sourceId && !token)) return;
  const strictMode = await database.read((connection) => loadStrictMode(connection, clock));
  if (!strictMode.isHoldingChanges || (await isVoided(context, sourceId, previousToken))) return;

  const easingToken = await (sourceId
    ? screenTime.subtractSelection(token, previousToken)
    : screenTime.subtractSelection(previousToken, token));
  const summary = await screenTime.getSelectionSummary(easingToken);
  if (countSelectedItems(summary) > 0) {
    throw createStrictModeError({ change: sourceId ? 'sourceApps' : 'blockSet', summary });
  }
}

async function isVoided({ database, screenTime }, sourceId, token) {
  if (!sourceId && (await database.read(getBlockSet))?.needsReselection) return true;
  return !(await screenTime.isSelectionValid(token));
}
