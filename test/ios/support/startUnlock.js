import { MINUTE_MS } from '../../../src/domain/dates';

/** Unlocks Clips for `minutes` from now, and resolves to the end time. */
export async function startUnlock({ screenTime, clock, createToken }, minutes) {
  const endAt = clock.getNowMs() + minutes * MINUTE_MS;
  await screenTime.shield(createToken('Clips'));
  await screenTime.scheduleEnd(endAt, createToken('Clips'));
  await screenTime.unshield();
  return endAt;
}
