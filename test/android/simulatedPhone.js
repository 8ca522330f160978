import { createClockState, createFakeClock } from '../../dev/fakes/fakeClock';
import { getPackageName, INSTALLED_APPS } from '../../dev/fakes/installedApps';
import { createAndroidScreenTime } from '../../src/adapters/android/androidScreenTime';
import { EVENT_TYPES } from '../../src/adapters/android/usageMinutes';
import { isAppSelected } from '../../src/domain/appSelection';
import { MINUTE_MS } from '../../src/domain/dates';
import { restrictToDeclaredFunctions } from './kotlinDeclarations';

/** The Android adapter on a model of the Kotlin module, with both permissions granted. */
export function createSimulatedPhone(nowMs) {
  const clock = createFakeClock(createClockState(nowMs));
  const system = {
    permissions: { usageAccess: true, overlay: true },
    apps: [...INSTALLED_APPS],
    packageSequenceNumber: 0,
    events: [],
    texts: {},
    shieldedSelection: null,
    schedule: null,
    interruptedAtMs: null,
  };

  function applyDueSchedule() {
    if (system.schedule && clock.getNowMs() >= system.schedule.endAtMs) {
      Object.assign(system, { shieldedSelection: system.schedule.selection, schedule: null });
    }
  }

  function assertChannelExists() {
    if (!system.texts.channelName) throw new Error('The service started before setLabels');
  }

  const nativeModule = restrictToDeclaredFunctions({
    getUptimeMs: clock.getUptimeMs,
    getPermissions: () => ({ ...system.permissions }),
    openUsageAccessSettings() {},
    openOverlaySettings() {},
    getPackageSequenceNumber: () => system.packageSequenceNumber,
    listApps: () => [...system.apps],
    queryEvents: (startMs, endMs) =>
      system.events.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs),
    setLabels(labels) {
      Object.assign(system.texts, labels);
    },
    setShieldMessage(message) {
      system.texts.shieldMessage = message;
    },
    shield(packageNames, categories) {
      assertChannelExists();
      Object.assign(system, { shieldedSelection: { packageNames, categories }, schedule: null });
    },
    scheduleEnd(endAtMs, packageNames, categories) {
      assertChannelExists();
      applyDueSchedule();
      system.schedule = { endAtMs, selection: { packageNames, categories } };
    },
    unshield() {
      applyDueSchedule();
      if (system.schedule) system.shieldedSelection = null;
    },
    consumeInterruption() {
      const { interruptedAtMs } = system;
      system.interruptedAtMs = null;
      return interruptedAtMs;
    },
    clearAll() {
      Object.assign(system, { shieldedSelection: null, schedule: null, texts: {} });
    },
  });

  function addEvent(type, appLabel) {
    const packageName = getPackageName(appLabel);
    system.events.push({ type, timestampMs: clock.getNowMs(), packageName, className: 'Main' });
  }

  return {
    clock,
    system,
    nativeModule,
    screenTime: createAndroidScreenTime({ nativeModule, clock }),

    isShielded(appLabel) {
      applyDueSchedule();
      const app = system.apps.find(({ label }) => label === appLabel);
      return system.shieldedSelection !== null && isAppSelected(system.shieldedSelection, app);
    },
    advanceMinutes: (minutes) => clock.advance(minutes * MINUTE_MS),
    runApp(appLabel, minutes) {
      addEvent(EVENT_TYPES.resumed, appLabel);
      clock.advance(minutes * MINUTE_MS);
      addEvent(EVENT_TYPES.paused, appLabel);
    },
    installApp(app) {
      system.apps.push(app);
      system.packageSequenceNumber += 1;
    },
    revokeAccess() {
      system.permissions.usageAccess = false;
    },
  };
}
