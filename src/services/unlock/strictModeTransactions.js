import { findEasingChange } from '../../domain/easingChanges';
import { AppError } from '../../domain/errors';
import { evaluateStrictMode } from '../../domain/strictMode';
import { listBlockedPeriods } from '../../models/blockedPeriodModel';
import { listRules } from '../../models/earnRuleModel';
import { listSources } from '../../models/earnSourceModel';
import { getProfile } from '../../models/profileModel';
import { loadTrustedTime } from '../system/trustedTimeTransactions';

/** Loads the result of `evaluateStrictMode` at the trusted time. */
export async function loadStrictMode(connection, clock) {
  const { nowMs } = await loadTrustedTime(connection, clock);
  return evaluateStrictMode(await getProfile(connection), nowMs);
}

/**
 * Runs `applyChange`. If strict mode holds changes and the stored settings are then easier, rejects
 * with `STRICT_MODE`, which rolls the transaction back.
 */
export async function guardSettings(connection, { clock, today }, applyChange) {
  const { isHoldingChanges, undoEndAt } = await loadStrictMode(connection, clock);
  const previousSettings = isHoldingChanges ? await loadSettings(connection, today) : null;
  await applyChange();
  if (!isHoldingChanges) return;
  const change = findEasingChange(previousSettings, await loadSettings(connection, today));
  const isUndo = change === 'strictMode' && undoEndAt !== null;
  if (change && !isUndo) throw createStrictModeError({ change });
}

/** `details` is `{ change }`, with the `summary` of the items for a change to a selection. */
export function createStrictModeError(details) {
  return new AppError('STRICT_MODE', `Strict mode holds change=${details.change}`, { details });
}

async function loadSettings(connection, today) {
  return {
    profile: await getProfile(connection),
    blockedPeriods: await listBlockedPeriods(connection),
    sources: await listSources(connection, today),
    rules: await listRules(connection),
  };
}
