import { AppError } from '../../domain/errors';
import { countSelectedItems } from '../../domain/selectionSummary';
import { replaceBlockSet } from '../../models/blockSetModel';
import { assertNoSourceOverlap } from '../earning/overlapService';
import { reconcileShield } from './shieldService';

/** Replaces the BlockSet. During an unlock, the new one is shielded at the end. */
export async function saveBlockSet(context, token) {
  const { database, screenTime, clock } = context;
  const summary = token && (await screenTime.getSelectionSummary(token));
  if (!summary || countSelectedItems(summary) === 0) {
    throw new AppError('EMPTY_SELECTION', 'token has an item count of 0');
  }
  await assertNoSourceOverlap(context, token);
  await database.write((connection) =>
    replaceBlockSet(connection, { ...summary, selectionToken: token, updatedAt: clock.getNowMs() }),
  );
  await reconcileShield(context);
}
