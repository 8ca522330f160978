import { createClockState, createFakeClock } from '../../../dev/fakes/fakeClock';
import { configureTimeZone, MINUTE_MS, SECOND_MS } from '../../../src/domain/dates';
import { createSimulatedScreenTimeSystem } from './simulatedScreenTimeSystem';
import { createToken } from './simulatedSelections';

const MAX_WAIT_SECONDS = 48 * 60 * 60;

/** Returns a simulated iPhone whose `screenTime` comes from `createAdapter(system, clock)`. */
export function createSimulatedDevice(
  { nowMs, clock = createFakeClock(createClockState(nowMs)) },
  createAdapter,
) {
  configureTimeZone(clock.getUtcOffsetMs);
  const system = createSimulatedScreenTimeSystem(clock);
  const restartAdapter = () => createAdapter(system, clock);
  const screenTime = restartAdapter();
  const { isShielded } = system;
  const createCurrentToken = (...appLabels) => createToken(...appLabels.map(system.getItem));

  function advanceSeconds(seconds, appLabel = null) {
    system.center.advance(seconds * SECOND_MS, () =>
      appLabel === null || isShielded(appLabel) ? null : system.getItem(appLabel),
    );
  }

  return {
    screenTime,
    system,
    clock,
    restartAdapter,
    createToken: createCurrentToken,
    isShielded,
    advanceSeconds,
    advanceMinutes: (minutes) => advanceSeconds(minutes * 60),
    runApp: (appLabel, minutes) => advanceSeconds(minutes * 60, appLabel),
    revokeAccess: system.revokeAccess,
    grantAccess: system.grantAccess,

    /** Passes time with the phone unused. The callbacks that became due arrive at the end. */
    advanceIdleMinutes(minutes) {
      clock.advance(minutes * MINUTE_MS);
      advanceSeconds(0);
    },

    /** Chooses apps in the picker, the only source of a valid token after a revocation. */
    pickApps(...appLabels) {
      const { subscribe, finishRequest } = screenTime.pickerRequests;
      const unsubscribe = subscribe(() => {
        unsubscribe();
        finishRequest(createCurrentToken(...appLabels));
      });
      return screenTime.pickApps({ token: null, purpose: 'lock' });
    },

    measureSecondsUntilShielded(appLabel, foregroundApp = null) {
      let seconds = 0;
      while (!isShielded(appLabel) && seconds < MAX_WAIT_SECONDS) {
        advanceSeconds(1, foregroundApp);
        seconds += 1;
      }
      return seconds;
    },
  };
}
