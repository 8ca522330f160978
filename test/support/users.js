import {
  enableAppTimeSource,
  onboardFreeUser,
  onboardProUser,
} from '../../dev/scenarios/setUpUser';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { createTestDevice } from './testDevice';

// Each function resolves to `{ context, state }`: the service context and the fake device's state.
// `options` are those of `createTestDevice`.

export async function createNewUser(options) {
  const { state, adapters } = await createTestDevice(options);
  return { context: await openServiceContext(adapters), state };
}

/** Clips and Feed are locked, the balance is 10, and breathwork is the only enabled source. */
export async function createFreeUser(options) {
  const user = await createNewUser(options);
  await onboardFreeUser(user.context);
  return user;
}

/** Like `createFreeUser`, with Pro and exactly `sourceIds` enabled. Reading measures Books. */
export async function createProUser(sourceIds = ['steps'], { productId, ...options } = {}) {
  const user = await createNewUser(options);
  const { context } = user;
  await onboardProUser(context, productId);
  await setSourceEnabled(context, 'breathwork', false);
  for (const sourceId of sourceIds) {
    if (sourceId === 'reading') await enableAppTimeSource(context, sourceId, ['Books']);
    else await setSourceEnabled(context, sourceId, true);
  }
  return user;
}
