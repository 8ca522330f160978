import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';

const WARNING_LEAD_MS = MINUTE_MS;
const JOB_INTERVAL_MS = 15 * MINUTE_MS;
// Doze defers a job to a maintenance window.
const DOZE_JOB_DELAY_MS = 2 * HOUR_MS;

/** Models `BlockingState`, `BlockingService` and `RestartJobService` over the shared `system`. */
export function createSimulatedBlocking({ system, clock }) {
  let jobUptimeMs = null;
  let isStoppedNoticePosted = false;

  const isActive = () => system.shieldedSelection !== null || system.schedule !== null;
  const hasAccess = () => system.permissions.usageAccess && system.permissions.overlay;
  const isRunning = () => system.isServiceStarted && isActive() && hasAccess();
  const isUnlocked = () => system.shieldedSelection === null && system.schedule !== null;

  function getRemainingMs() {
    const { wallEndMs, durationMs, startUptimeMs, bootId } = system.schedule.anchor;
    if (bootId === clock.getBootId()) return durationMs - (clock.getUptimeMs() - startUptimeMs);
    return Math.min(wallEndMs - clock.getNowMs(), durationMs - clock.getUptimeMs());
  }

  function createAnchor(durationMs) {
    const wallEndMs = clock.getNowMs() + durationMs;
    return { wallEndMs, durationMs, startUptimeMs: clock.getUptimeMs(), bootId: clock.getBootId() };
  }

  function anchorDeadline() {
    if (system.schedule && isRunning()) system.schedule.anchor = createAnchor(getRemainingMs());
  }

  function cancelNotice(id) {
    system.notifications = system.notifications.filter((notification) => notification.id !== id);
  }

  function postNotice(id, textPrefix) {
    cancelNotice(id);
    const title = system.texts[`${textPrefix}Title`];
    if (title) system.notifications.push({ id, title, body: system.texts[`${textPrefix}Body`] });
  }

  function applyDueSchedule() {
    const { schedule } = system;
    if (!schedule) return;
    const postsNotices = isRunning() && isUnlocked();
    if (getRemainingMs() <= 0) {
      system.shieldedSelection = schedule.selection;
      system.lastEndedAtMs = schedule.endAtMs;
      system.schedule = null;
      if (postsNotices) postNotice('unlock', 'ended');
    } else if (postsNotices && !schedule.hasWarned && getRemainingMs() <= WARNING_LEAD_MS) {
      schedule.hasWarned = true;
      postNotice('unlock', 'warning');
    }
  }

  function scheduleJob() {
    const delayMs = system.isScreenOn ? JOB_INTERVAL_MS : DOZE_JOB_DELAY_MS;
    jobUptimeMs = clock.getUptimeMs() + delayMs;
  }

  /** From Android 15, a background start needs an exemption such as unrestricted battery use. */
  function requestStart({ isExempt = system.isFairtimeOpen } = {}) {
    if (!isActive() || !hasAccess()) return false;
    if (!system.texts.channelName) throw new Error('The service started before setTexts');
    if (system.isServiceStarted) return true;
    if (!isExempt && system.isBatteryOptimized) {
      if (!isStoppedNoticePosted) postNotice('stopped', 'stopped');
      isStoppedNoticePosted = true;
      scheduleJob();
      return false;
    }
    system.isServiceStarted = true;
    isStoppedNoticePosted = false;
    jobUptimeMs = null;
    cancelNotice('stopped');
    anchorDeadline();
    return true;
  }

  function raiseShield(selection) {
    applyDueSchedule();
    if (isUnlocked()) cancelNotice('unlock');
    Object.assign(system, { shieldedSelection: selection, schedule: null });
  }

  function storeSchedule(endAtMs, selection) {
    if (endAtMs === system.lastEndedAtMs) {
      raiseShield(selection);
    } else if (endAtMs === system.schedule?.endAtMs) {
      system.schedule = { ...system.schedule, selection };
    } else {
      if (isUnlocked()) cancelNotice('unlock');
      const anchor = createAnchor(endAtMs - clock.getNowMs());
      system.schedule = { endAtMs, selection, anchor, hasWarned: false };
    }
  }

  const nativeFunctions = {
    shield(packageNames, categories) {
      raiseShield({ packageNames, categories });
      if (!requestStart()) throw new Error('Cannot shield: BlockingService did not start');
    },
    scheduleEnd(endAtMs, packageNames, categories) {
      applyDueSchedule();
      const { shieldedSelection, schedule } = system;
      storeSchedule(endAtMs, { packageNames, categories });
      if (requestStart()) return;
      Object.assign(system, { shieldedSelection, schedule });
      throw new Error(`Cannot schedule endAtMs=${endAtMs}: BlockingService did not start`);
    },
    unshield() {
      applyDueSchedule();
      if (!system.schedule) return;
      if (!isUnlocked()) cancelNotice('unlock');
      system.shieldedSelection = null;
      system.lastLiftedEndAtMs = system.schedule.endAtMs;
    },
    getEnforcementStatus() {
      applyDueSchedule();
      return {
        isRunning: isRunning(),
        isShieldUp: system.shieldedSelection !== null,
        scheduledEndAt: system.schedule?.endAtMs ?? null,
        remainingMs: system.schedule ? getRemainingMs() : null,
        lastLiftedEndAt: system.lastLiftedEndAtMs,
        lastEndedAt: system.lastEndedAtMs,
        coverFailure: system.coverFailure,
        isBatteryOptimized: system.isBatteryOptimized,
      };
    },
    consumeInterruption() {
      const { interruptedAtMs } = system;
      system.interruptedAtMs = null;
      return interruptedAtMs;
    },
  };

  return {
    nativeFunctions,
    isRunning,
    applyDueSchedule,
    anchorDeadline,
    requestStart,

    stopService() {
      if (isRunning()) system.interruptedAtMs ??= clock.getNowMs();
      system.isServiceStarted = false;
      scheduleJob();
    },

    /** Returns the pending `[{ delayMs, run }]`. */
    listTimers() {
      const timers = [];
      if (system.schedule) {
        const remainingMs = getRemainingMs();
        const delayMs = remainingMs > WARNING_LEAD_MS ? remainingMs - WARNING_LEAD_MS : remainingMs;
        timers.push({ delayMs, run: applyDueSchedule });
      }
      if (jobUptimeMs !== null) {
        const runJob = () => {
          jobUptimeMs = null;
          requestStart();
        };
        timers.push({ delayMs: jobUptimeMs - clock.getUptimeMs(), run: runJob });
      }
      return timers;
    },
  };
}
