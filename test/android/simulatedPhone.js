import { createClockState, createFakeClock } from '../../dev/fakes/fakeClock';
import { getPackageName, INSTALLED_APPS } from '../../dev/fakes/installedApps';
import { createAndroidScreenTime } from '../../src/adapters/android/androidScreenTime';
import { EVENT_TYPES } from '../../src/adapters/android/foregroundIntervals';
import { isAppSelected } from '../../src/domain/appSelection';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { restrictToDeclaredFunctions } from './kotlinDeclarations';
import { createSimulatedBlocking } from './simulatedBlocking';
import { createSimulatedRefresh } from './simulatedRefresh';

// Android promises only "a few days" of events; a week is typical.
const EVENT_RETENTION_MS = 7 * DAY_MS;

/** The state that `clearAll` resets. */
function createStoredState() {
  return {
    texts: {},
    shieldedSelection: null,
    schedule: null,
    lastEndedAtMs: null,
    lastLiftedEndAtMs: null,
    interruptedAtMs: null,
    coverFailure: null,
    isRefreshEnabled: false,
    isServiceStarted: false,
    notifications: [],
  };
}

/**
 * The Android adapter on a model of the Kotlin module and the system. Both permissions are granted,
 * the screen is on and Fairtime is open. Await the methods that pass time: they run headless tasks.
 */
export function createSimulatedPhone(
  nowMs,
  { clock = createFakeClock(createClockState(nowMs)) } = {},
) {
  const system = {
    ...createStoredState(),
    permissions: { usageAccess: true, overlay: true },
    apps: [...INSTALLED_APPS],
    packageSequenceNumber: 0,
    events: [],
    isScreenOn: true,
    isFairtimeOpen: true,
    isBatteryOptimized: true,
    openedSettingsPages: [],
    refreshCount: 0,
    loggedErrors: [],
  };
  const blocking = createSimulatedBlocking({ system, clock });
  const refresh = createSimulatedRefresh({ system, clock, isServiceRunning: blocking.isRunning });

  const nativeModule = restrictToDeclaredFunctions({
    ...blocking.nativeFunctions,
    getUptimeMs: clock.getUptimeMs,
    getBootId: clock.getBootId,
    getUtcOffsetMs: clock.getUtcOffsetMs,
    getPermissions: () => ({ ...system.permissions }),
    getPackageSequenceNumber: () => system.packageSequenceNumber,
    listApps: () => [...system.apps],
    openSettings(page) {
      system.openedSettingsPages.push(page);
      if (system.coverFailure === page) system.coverFailure = null;
    },
    queryEvents(startMs, endMs) {
      if (!system.permissions.usageAccess) return [];
      const firstMs = Math.max(startMs, clock.getNowMs() - EVENT_RETENTION_MS);
      return system.events.filter(
        ({ timestampMs }) => timestampMs >= firstMs && timestampMs < endMs,
      );
    },
    setTexts(textsByKey) {
      Object.assign(system.texts, textsByKey);
    },
    setBackgroundRefresh(isEnabled) {
      system.isRefreshEnabled = isEnabled;
      refresh.updateAlarm();
    },
    clearAll() {
      Object.assign(system, createStoredState());
      refresh.updateAlarm();
    },
  });

  function addEvent(type, packageName) {
    system.events.push({ type, timestampMs: clock.getNowMs(), packageName, className: 'Main' });
  }

  async function advanceTo(targetMs) {
    for (;;) {
      const timers = [...blocking.listTimers(), ...refresh.listTimers()];
      const [timer] = timers.sort((first, second) => first.delayMs - second.delayMs);
      if (!timer || clock.getNowMs() + timer.delayMs > targetMs) break;
      clock.advance(Math.max(0, timer.delayMs));
      await timer.run();
    }
    clock.advance(Math.max(0, targetMs - clock.getNowMs()));
  }

  const advanceMinutes = (minutes) => advanceTo(clock.getNowMs() + Math.round(minutes * MINUTE_MS));

  function restartAdapter() {
    return createAndroidScreenTime({
      nativeModule,
      clock,
      appRegistry: refresh.appRegistry,
      logger: { logError: (scope, error) => system.loggedErrors.push({ scope, error }) },
    });
  }

  function handleTimeChange() {
    blocking.anchorDeadline();
    if (blocking.isRunning()) refresh.updateAlarm();
  }

  return {
    clock,
    system,
    nativeModule,
    advanceTo,
    advanceMinutes,
    screenTime: restartAdapter(),
    restartAdapter,

    isShielded(appLabel) {
      blocking.applyDueSchedule();
      const app = system.apps.find(({ label }) => label === appLabel);
      const isCovering = blocking.isRunning() && system.coverFailure !== 'overlay';
      const selection = system.shieldedSelection;
      return isCovering && selection !== null && isAppSelected(selection, app);
    },

    /** Turns the screen on and leaves it on. */
    async runApp(appLabel, minutes) {
      Object.assign(system, { isScreenOn: true, isFairtimeOpen: false });
      addEvent(EVENT_TYPES.resumed, getPackageName(appLabel));
      await advanceMinutes(minutes);
      addEvent(EVENT_TYPES.paused, getPackageName(appLabel));
    },

    async turnScreenOff() {
      Object.assign(system, { isScreenOn: false, isFairtimeOpen: false });
      addEvent(EVENT_TYPES.screenOff, 'android');
      await refresh.handleScreenOff();
    },

    openFairtime() {
      Object.assign(system, { isScreenOn: true, isFairtimeOpen: true });
      blocking.requestStart();
    },

    /** "Stop" in Active apps: the job and the alarm stay scheduled. */
    stopService() {
      system.isFairtimeOpen = false;
      blocking.stopService();
    },

    /** Android shifts the stored usage events with the clock. */
    setWallTime(wallMs) {
      const shiftMs = wallMs - clock.getNowMs();
      clock.setWallTime(wallMs);
      for (const event of system.events) event.timestampMs += shiftMs;
      handleTimeChange();
    },

    setUtcOffset(utcOffsetMs) {
      clock.setUtcOffset(utcOffsetMs);
      handleTimeChange();
    },

    reboot() {
      blocking.anchorDeadline();
      addEvent(EVENT_TYPES.shutdown, 'android');
      clock.reboot();
      addEvent(EVENT_TYPES.startup, 'android');
      Object.assign(system, { isServiceStarted: false, isFairtimeOpen: false, notifications: [] });
      blocking.requestStart({ isExempt: true });
      refresh.handleReboot();
    },

    installApp(app) {
      system.apps.push(app);
      system.packageSequenceNumber += 1;
    },

    uninstallApp(appLabel) {
      system.apps = system.apps.filter(({ label }) => label !== appLabel);
      system.packageSequenceNumber += 1;
    },

    revokeAccess() {
      system.permissions.usageAccess = false;
    },
  };
}
