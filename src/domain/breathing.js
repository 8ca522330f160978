import { SECOND_MS } from './dates';

// Six breaths a minute with a longer exhale. A cycle divides every session length.
const INHALE = { name: 'inhale', durationMs: 4 * SECOND_MS };
const EXHALE = { name: 'exhale', durationMs: 6 * SECOND_MS };

export function getBreathPhase(elapsedMs) {
  const cycleOffsetMs = elapsedMs % (INHALE.durationMs + EXHALE.durationMs);
  return cycleOffsetMs < INHALE.durationMs ? INHALE : EXHALE;
}
