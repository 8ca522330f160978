import { getEngineUtcOffsetMs, HOUR_MS } from '../../src/domain/dates';

/** Returns the serializable state of a clock that reads `nowMs` when its source reads `sourceMs`. */
export function createClockState(nowMs, sourceMs = 0) {
  return {
    wallOffsetMs: nowMs - sourceMs,
    uptimeOffsetMs: HOUR_MS - sourceMs,
    bootCount: 1,
    utcOffsetMs: null,
  };
}

/** A `Clock` that is offset from `getSourceMs`. With the default source it moves only on request. */
export function createFakeClock(state, getSourceMs = () => 0) {
  return {
    getNowMs: () => getSourceMs() + state.wallOffsetMs,
    getUptimeMs: () => getSourceMs() + state.uptimeOffsetMs,
    getBootId: () => `boot${state.bootCount}`,
    getUtcOffsetMs: (timestampMs) => state.utcOffsetMs ?? getEngineUtcOffsetMs(timestampMs),

    /** Simulates elapsed time: the wall clock and the uptime both move. */
    advance(durationMs) {
      state.wallOffsetMs += durationMs;
      state.uptimeOffsetMs += durationMs;
    },

    /** Simulates a change in the system settings: the uptime does not move. */
    setWallTime(nowMs) {
      state.wallOffsetMs = nowMs - getSourceMs();
    },

    /** Simulates travel as Hermes sees it: the system's zone changes, and the engine's does not. */
    setUtcOffset(utcOffsetMs) {
      state.utcOffsetMs = utcOffsetMs;
    },

    reboot() {
      state.bootCount += 1;
      state.uptimeOffsetMs = -getSourceMs();
    },
  };
}
