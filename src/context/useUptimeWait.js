import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '../domain/dates';
import { useServiceContext } from './ServiceContext';

const TICK_MS = 250;

/**
 * Returns the seconds left of a wait that starts on mount. It is timed by uptime, so a clock change
 * does not shorten it, and it restarts when the app returns from the background.
 */
export function useUptimeWait(durationMs) {
  const { clock } = useServiceContext();
  const [secondsLeft, setSecondsLeft] = useState(Math.ceil(durationMs / SECOND_MS));

  useEffect(() => {
    let startUptimeMs = clock.getUptimeMs();
    let isInBackground = false;
    function updateSecondsLeft() {
      if (isInBackground) startUptimeMs = clock.getUptimeMs();
      const remainingMs = startUptimeMs + durationMs - clock.getUptimeMs();
      setSecondsLeft(Math.max(0, Math.ceil(remainingMs / SECOND_MS)));
    }
    const timer = setInterval(updateSecondsLeft, TICK_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      updateSecondsLeft();
      isInBackground = appState === 'background';
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, durationMs]);

  return secondsLeft;
}
