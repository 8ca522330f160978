import { registerApp } from '../../registerApp';
import { createDeviceAdapters } from '../../src/adapters/deviceAdapters';
import { createBillingState, createFakeBilling } from '../fakes/fakeBilling';

const STATE_KEY = 'fakeBillingState';

const adapters = createDeviceAdapters();

/** Runs a `FakeBilling` method on stored state, so that a purchase survives a restart. */
function createStoredMethod(methodName) {
  return async (...args) => {
    const state = JSON.parse(await adapters.flagStore.getItem(STATE_KEY)) ?? createBillingState();
    const result = await createFakeBilling(state, adapters.clock)[methodName](...args);
    await adapters.flagStore.setItem(STATE_KEY, JSON.stringify(state));
    return result;
  };
}

registerApp({
  ...adapters,
  billing: {
    getPlans: async () => createFakeBilling(createBillingState(), adapters.clock).getPlans(),
    purchase: createStoredMethod('purchase'),
    restore: createStoredMethod('restore'),
    getEntitlement: createStoredMethod('getEntitlement'),
  },
});
