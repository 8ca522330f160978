import { countSelectedItems } from '../../domain/selectionSummary';
import { assertSelectionChangeAllowed, commitSettingsChange } from '../unlock/settingsService';
import { loadSource } from './earningTransactions';
import {
  assertNoBlockSetOverlap,
  assertNoSourceOverlap,
  listOverlappingSources,
} from './overlapService';
import { refreshSource } from './refreshService';
import { loadAppsChangeInputs, writeSourceApps } from './sourceAppsTransactions';
import { assertSourceEntitled } from './sourceService';
import { measureUsageOffset } from './usageOffsetService';

/**
 * Sets the apps of an app-time source. An empty selection removes them and disables the source.
 * Only adding an app needs Pro. Resolves to the Credits earned.
 */
export async function setSourceApps(context, sourceId, pickedToken) {
  const { database, clock } = context;
  const source = await database.read((connection) => loadSource(connection, context, sourceId));
  const previousToken = source.appSelectionToken;
  const token = (await isEmptySelection(context, pickedToken)) ? null : pickedToken;
  if (token === previousToken) return refreshSource(context, sourceId);

  if (await hasOtherApps(context, token, previousToken)) {
    assertSourceEntitled(source);
    await assertNoBlockSetOverlap(context, token);
    await assertNoSourceOverlap(context, token, sourceId);
  }
  await assertSelectionChangeAllowed(context, { sourceId, previousToken, token });

  // Time in the previous apps is paid before the system stops measuring them.
  let credits = await refreshSource(context, sourceId);
  const inputs = await database.read((connection) =>
    loadAppsChangeInputs(connection, context, sourceId),
  );
  const change = {
    source: inputs.source,
    token,
    offset: await measureUsageOffset(context, inputs, token),
    removesApps: await removesApps(context, previousToken, token),
  };
  credits += await commitSettingsChange(context, (connection) =>
    writeSourceApps(connection, clock, change),
  );
  return credits + (await refreshSource(context, sourceId));
}

/** Removes the apps of `token` from every source, with or without Pro. */
export async function removeAppsFromSources(context, token) {
  for (const { id, appSelectionToken } of await listOverlappingSources(context, token)) {
    const otherAppsToken = await context.screenTime.subtractSelection(appSelectionToken, token);
    await setSourceApps(context, id, otherAppsToken);
  }
}

/** Choosing the apps of a voided selection again is not a removal, so its history stays. */
async function removesApps(context, previousToken, token) {
  const isValid =
    previousToken !== null && (await context.screenTime.isSelectionValid(previousToken));
  return isValid && hasOtherApps(context, previousToken, token);
}

/** Whether `firstToken` covers an app that `secondToken` does not. Either can be `null`. */
async function hasOtherApps(context, firstToken, secondToken) {
  if (firstToken === null) return false;
  const otherAppsToken = await context.screenTime.subtractSelection(firstToken, secondToken);
  return !(await isEmptySelection(context, otherAppsToken));
}

async function isEmptySelection({ screenTime }, token) {
  return countSelectedItems(await screenTime.getSelectionSummary(token)) === 0;
}
