import { getLocalDate, getTimestampMs, shiftDate } from '../../src/domain/dates';

/** Advances the fake `clock`, uptime included, to the next local `hour`:`minute`. */
export function passTimeUntil(clock, hour, minute = 0) {
  const nowMs = clock.getNowMs();
  const today = getLocalDate(nowMs);
  const targetMs = [today, shiftDate(today, 1)]
    .map((date) => getTimestampMs(date, hour * 60 + minute))
    .find((candidateMs) => candidateMs > nowMs);
  clock.advance(targetMs - nowMs);
}
