// This import installs the simulated native module, so it comes first.
import { createSimulatedIphone } from '../ios/support/simulatedIphone';

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { MINUTE_MS } from '../../src/domain/dates';
import { purchasePlan } from '../../src/services/billing/entitlementService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { completeOnboarding } from '../../src/services/system/onboardingService';
import { requestHealthAccess } from '../../src/services/system/permissionService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { createSimulatedPhone } from '../android/simulatedPhone';
import { createHealthConnectDevice, createHealthKitDevice } from '../health/healthDevices';
import { createTestDevice } from './testDevice';

export const PLATFORMS = ['android', 'ios'];

const CREATORS_BY_PLATFORM = { android: createAndroidSystem, ios: createIosSystem };

/**
 * Returns an offline Pro user with no source enabled, on the real `screenTime` and `healthSource`
 * adapters of `platform`. Clips and Feed are locked. Only the platform's own triggers start a
 * background run: the scheduled task needs a network. Await every method that passes time.
 */
export async function createSimulatedUser(platform, nowMs) {
  const { state, adapters: fakeAdapters } = await createTestDevice({ nowMs });
  const system = CREATORS_BY_PLATFORM[platform](fakeAdapters.clock);
  const { phone, health } = system;
  let context = await startProcess({
    ...fakeAdapters,
    screenTime: phone.screenTime,
    healthSource: health.healthSource,
  });

  await requestHealthAccess(context);
  await saveBlockSet(context, system.createToken('Clips', 'Feed'));
  await completeOnboarding(context);
  await purchasePlan(context, 'pro.yearly');
  await setSourceEnabled(context, 'breathwork', false);
  state.isConnected = false;

  return {
    ...system,
    state,
    get context() {
      return context;
    },

    /** Replaces `context` with that of a new process, which has new adapters and no open. */
    async restartProcess() {
      context.systemSync.stop();
      context = await startProcess({
        ...fakeAdapters,
        screenTime: phone.restartAdapter(),
        healthSource: health.createSource(),
      });
    },

    /** Resolves to the Credits earned. Fairtime stays on screen. */
    async openFairtime() {
      system.showFairtime();
      const credits = await handleAppOpen(context);
      await syncSystemState(context);
      return credits;
    },
  };
}

async function startProcess(adapters) {
  const context = await openServiceContext(adapters);
  adapters.screenTime.subscribeBackgroundRefresh(() => runBackgroundRefresh(adapters));
  await adapters.healthSource.subscribeBackgroundDelivery(() => runBackgroundRefresh(adapters));
  return context;
}

function createAndroidSystem(clock) {
  const phone = createSimulatedPhone(clock.getNowMs(), { clock });
  const health = createHealthConnectDevice({ clock });
  return {
    phone,
    health,
    createToken,
    advanceTo: phone.advanceTo,
    setWallTime: phone.setWallTime,
    reboot: phone.reboot,
    setUtcOffset: phone.setUtcOffset,
    showFairtime() {
      health.state.isInForeground = true;
      phone.openFairtime();
    },
    runApp(appLabel, minutes) {
      health.state.isInForeground = false;
      return phone.runApp(appLabel, minutes);
    },
    lockPhone() {
      health.state.isInForeground = false;
      return phone.turnScreenOff();
    },
  };
}

function createIosSystem(clock) {
  const phone = createSimulatedIphone(clock.getNowMs(), clock);
  const health = createHealthKitDevice({ clock });
  return {
    phone,
    health,
    createToken: phone.createToken,
    setWallTime: clock.setWallTime,
    reboot: clock.reboot,
    setUtcOffset: clock.setUtcOffset,
    async advanceTo(timestampMs) {
      phone.advanceIdleMinutes((timestampMs - clock.getNowMs()) / MINUTE_MS);
      await health.runDueDeliveries();
    },
    showFairtime() {
      Object.assign(health.state, { isLocked: false, isInForeground: true });
    },
    async runApp(appLabel, minutes) {
      Object.assign(health.state, { isLocked: false, isInForeground: false });
      await health.runDueDeliveries();
      phone.runApp(appLabel, minutes);
      await health.runDueDeliveries();
    },
    async lockPhone() {
      Object.assign(health.state, { isLocked: true, isInForeground: false });
    },
  };
}
