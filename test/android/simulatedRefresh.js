import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { readKotlinSource } from './kotlinDeclarations';

// The values of decision/RefreshPolicy.kt. A time of day is in milliseconds since local midnight.
const SCREEN_OFF_INTERVAL_MS = 15 * MINUTE_MS;
const UNTHROTTLED_FROM_MS = 22 * HOUR_MS;
const LAST_MINUTE_MS = DAY_MS - MINUTE_MS;
const ALARM_CUTOFF_MS = DAY_MS - 5 * MINUTE_MS;
const MAX_ALARM_DELAY_FACTOR = 1.75;
const MIN_ALARM_DELAY_MS = 9 * MINUTE_MS;

// Android 12 and later deliver an inexact alarm at most one hour late.
const MAX_ALARM_LATENESS_MS = HOUR_MS;

const [, TASK_KEY] = readKotlinSource('RefreshService.kt').match(/TASK_KEY = "(\w+)"/);

/** Models the triggers of `RefreshService`. Every alarm arrives as late as Android allows. */
export function createSimulatedRefresh({ system, clock, isServiceRunning }) {
  const taskProvidersByKey = new Map();
  let alarmUptimeMs = null;
  let lastScreenOffUptimeMs = -Infinity;

  function getTimeOfDayMs() {
    const nowMs = clock.getNowMs();
    return (nowMs + clock.getUtcOffsetMs(nowMs)) % DAY_MS;
  }

  function getAlarmDelayMs() {
    const remainingMs = ALARM_CUTOFF_MS - getTimeOfDayMs();
    const delayMs = remainingMs / MAX_ALARM_DELAY_FACTOR;
    return delayMs >= MIN_ALARM_DELAY_MS
      ? delayMs
      : (remainingMs + DAY_MS) / MAX_ALARM_DELAY_FACTOR;
  }

  function updateAlarm() {
    const delayMs = getAlarmDelayMs();
    const latenessMs = Math.min(delayMs * (MAX_ALARM_DELAY_FACTOR - 1), MAX_ALARM_LATENESS_MS);
    const deliveryUptimeMs = clock.getUptimeMs() + Math.floor(delayMs + latenessMs);
    alarmUptimeMs = system.isRefreshEnabled ? deliveryUptimeMs : null;
  }

  async function runTask() {
    if (!system.isRefreshEnabled) return;
    system.refreshCount += 1;
    await taskProvidersByKey.get(TASK_KEY)?.()({});
  }

  function deliverAlarm() {
    updateAlarm();
    return runTask();
  }

  return {
    updateAlarm,
    appRegistry: {
      registerHeadlessTask: (key, taskProvider) => taskProvidersByKey.set(key, taskProvider),
    },

    async handleScreenOff() {
      if (!isServiceRunning()) return;
      const isThrottled = clock.getUptimeMs() - lastScreenOffUptimeMs < SCREEN_OFF_INTERVAL_MS;
      if (isThrottled && getTimeOfDayMs() < UNTHROTTLED_FROM_MS) return;
      lastScreenOffUptimeMs = clock.getUptimeMs();
      await runTask();
    },

    handleReboot() {
      lastScreenOffUptimeMs = -Infinity;
      updateAlarm();
    },

    /** Returns the pending `[{ delayMs, run }]`. */
    listTimers() {
      if (alarmUptimeMs === null) return [];
      const timers = [{ delayMs: alarmUptimeMs - clock.getUptimeMs(), run: deliverAlarm }];
      // The minute tick does not wake a sleeping phone.
      if (system.isScreenOn && isServiceRunning()) {
        const delayMs = LAST_MINUTE_MS - getTimeOfDayMs();
        timers.push({ delayMs: delayMs > 0 ? delayMs : delayMs + DAY_MS, run: runTask });
      }
      return timers;
    },
  };
}
