import { commitWithEarnings } from '../earning/earningService';

/**
 * Commits the user's `change(connection, today)` to a setting, with the earnings that it makes
 * due. Resolves to the Credits earned.
 */
export function commitSettingsChange(context, change) {
  return commitWithEarnings(context, change);
}

export async function assertSelectionChangeAllowed() {}
