import { createIosClock } from '../../src/adapters/ios/iosClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
let iphone;

function createClock() {
  const { nativeModule } = iphone.system;
  return createIosClock({ deviceActivity, nativeModule, getNowMs: iphone.clock.getNowMs });
}

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
});

test("follows the system's time zone without a relaunch", () => {
  const { getUtcOffsetMs } = createClock();
  getUtcOffsetMs(START_MS);
  iphone.clock.setUtcOffset(9 * HOUR_MS);
  expect(getUtcOffsetMs(START_MS)).toBe(9 * HOUR_MS);
});

describe.each([
  ['from the kernel', true],
  ['inferred', false],
])('a bootId %s', (_, isBootSessionIdReadable) => {
  let clock;
  let bootId;

  beforeEach(() => {
    iphone.system.isBootSessionIdReadable = isBootSessionIdReadable;
    clock = createClock();
    bootId = clock.getBootId();
  });

  test('survives a relaunch', () => {
    iphone.clock.advance(DAY_MS);
    expect(createClock().getBootId()).toBe(bootId);
  });

  test('survives setting the clock back', () => {
    iphone.clock.setWallTime(START_MS - DAY_MS);
    expect(createClock().getBootId()).toBe(bootId);
  });

  test('survives setting the clock forward while the app runs', () => {
    iphone.clock.setWallTime(START_MS + DAY_MS);
    expect(clock.getBootId()).toBe(bootId);
  });

  test('changes at a reboot after which the uptime is higher', () => {
    iphone.clock.advance(MINUTE_MS);
    iphone.clock.reboot();
    iphone.clock.advance(DAY_MS);
    expect(createClock().getBootId()).not.toBe(bootId);
  });

  test('changes at a reboot with the clock set back', () => {
    iphone.clock.reboot();
    iphone.clock.setWallTime(START_MS - DAY_MS);
    expect(createClock().getBootId()).not.toBe(bootId);
  });
});

test("the kernel's bootId survives setting the clock forward between launches", () => {
  const bootId = createClock().getBootId();
  iphone.clock.setWallTime(START_MS + DAY_MS);
  expect(createClock().getBootId()).toBe(bootId);
});
