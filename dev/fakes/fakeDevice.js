import { createLogger } from '../../src/adapters/logger';
import { createFakeHealthSource, createHealthState } from '../../test/support/fakeHealthSource';
import { createBillingState, createFakeBilling } from './fakeBilling';
import { createClockState, createFakeClock } from './fakeClock';
import { createFakeNotifier, createNotifierState } from './fakeNotifier';
import { createFakeScreenTime, createScreenTimeState } from './fakeScreenTime';
import { createFakeStorage } from './fakeStorage';

/** Returns the serializable state of a phone on which Fairtime has never run. */
export function createDeviceState(nowMs, sourceMs) {
  return {
    clock: createClockState(nowMs, sourceMs),
    screenTime: createScreenTimeState(),
    health: createHealthState(),
    billing: createBillingState(),
    notifier: createNotifierState(),
    logItems: {},
    isConnected: true,
    isBackgroundTaskRegistered: false,
  };
}

/** Returns every adapter except the storage, all backed by `state`. */
export function createFakeAdapters(state, getSourceMs) {
  const clock = createFakeClock(state.clock, getSourceMs);
  return {
    clock,
    screenTime: createFakeScreenTime(state.screenTime, clock),
    healthSource: createFakeHealthSource(state.health),
    billing: createFakeBilling(state.billing, clock),
    notifier: createFakeNotifier(state.notifier),
    logger: createLogger({ storage: createFakeStorage(state.logItems), clock }),
    network: { isConnected: async () => state.isConnected },
    backgroundTask: {
      async register() {
        state.isBackgroundTaskRegistered = true;
      },
      async unregister() {
        state.isBackgroundTaskRegistered = false;
      },
    },
    links: createFakeLinks(),
  };
}

function createFakeLinks() {
  const listeners = new Set();
  return {
    getInitialURL: async () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionSettings() {},

    // A control of the fake, outside the interface.
    emit: (url) => listeners.forEach((listener) => listener(url)),
  };
}
