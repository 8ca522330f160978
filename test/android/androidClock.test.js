import { createAndroidClock } from '../../src/adapters/android/androidClock';
import { HOUR_MS } from '../../src/domain/dates';
import { createSimulatedPhone } from './simulatedPhone';

const NOW_MS = Date.UTC(2027, 0, 10, 12);

let phone;
let clock;

beforeEach(() => {
  phone = createSimulatedPhone(NOW_MS);
  clock = createAndroidClock(phone.nativeModule);
});

test('the UTC offset follows a change of time zone', () => {
  clock.getUtcOffsetMs(NOW_MS);
  phone.setUtcOffset(9 * HOUR_MS);
  expect(clock.getUtcOffsetMs(NOW_MS)).toBe(9 * HOUR_MS);
});

test('the boot id stays the same after a clock change', () => {
  const bootId = clock.getBootId();
  phone.setWallTime(NOW_MS - HOUR_MS);
  expect(clock.getBootId()).toBe(bootId);
});

test('the boot id changes after a reboot', () => {
  const bootId = clock.getBootId();
  phone.reboot();
  expect(clock.getBootId()).not.toBe(bootId);
});
