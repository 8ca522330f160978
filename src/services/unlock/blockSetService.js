import { AppError } from '../../domain/errors';
import { countSelectedItems } from '../../domain/selectionSummary';
import { getBlockSet, replaceBlockSet } from '../../models/blockSetModel';
import { assertNoSourceOverlap, recordBlockSetChange } from '../earning/overlapService';
import { removeAppsFromSources } from '../earning/sourceAppsService';
import { measureUsageBeforeFairtime } from '../history/usageBeforeService';
import { readFlag } from '../system/flagService';
import { assertSelectionChangeAllowed } from './settingsService';
import { reconcileShield } from './shieldService';

const DRAFT_TOKEN_FLAG = 'onboardingDraftToken';

/**
 * Replaces the BlockSet. During an unlock, the new one is shielded at the end. An app that belongs
 * to a source rejects with `LOCKS_EARNING_APP`, or is removed from it with `removesFromSources`.
 */
export async function saveBlockSet(context, token, { removesFromSources = false } = {}) {
  const { database, screenTime, clock } = context;
  const summary = token && (await screenTime.getSelectionSummary(token));
  if (!summary || countSelectedItems(summary) === 0) {
    throw new AppError('EMPTY_SELECTION', 'token has an item count of 0');
  }
  if (!(await screenTime.isSelectionValid(token))) {
    throw new AppError('SELECTION_VOIDED', 'The system has voided token');
  }
  const previousToken = (await database.read(getBlockSet))?.selectionToken ?? null;
  await assertSelectionChangeAllowed(context, { sourceId: null, previousToken, token });
  if (removesFromSources) await removeAppsFromSources(context, token);
  await assertNoSourceOverlap(context, token);
  await recordBlockSetChange(context, { previousToken, token });
  await database.write((connection) =>
    replaceBlockSet(connection, { ...summary, selectionToken: token, updatedAt: clock.getNowMs() }),
  );
  await reconcileShield(context);
  if (previousToken === null) await measureUsageBeforeFairtime(context, token);
}

/** Resolves to the token that was picked during onboarding and not yet saved, or `null`. */
export async function loadDraftToken(context) {
  const token = await readFlag(context, DRAFT_TOKEN_FLAG);
  return token && (await context.screenTime.isSelectionValid(token)) ? token : null;
}

export function saveDraftToken({ flagStore }, token) {
  return flagStore.setItem(DRAFT_TOKEN_FLAG, token);
}

export function removeDraftToken({ flagStore }) {
  return flagStore.removeItem(DRAFT_TOKEN_FLAG);
}
