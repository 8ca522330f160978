import { acceptPress, DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTap';

let timestamp = 0;

function sendPress({ afterMs, pageY = 700, isRepeatable = false }) {
  timestamp += afterMs;
  return acceptPress({ nativeEvent: { pageX: 100, pageY, timestamp } }, isRepeatable);
}

describe('after a press on a button', () => {
  beforeEach(() => void sendPress({ afterMs: 10_000 }));

  test('a quick tap at the same position is ignored', () => {
    expect(sendPress({ afterMs: 150 })).toBe(false);
  });

  test('a quick tap on a checkbox that appeared there is ignored', () => {
    expect(sendPress({ afterMs: 150, isRepeatable: true })).toBe(false);
  });

  test('a quick tap at another position is accepted', () => {
    expect(sendPress({ afterMs: 150, pageY: 300 })).toBe(true);
  });

  test('a tap after the interval is accepted', () => {
    expect(sendPress({ afterMs: DOUBLE_TAP_INTERVAL_MS })).toBe(true);
  });

  test('a press without a position is accepted', () => {
    expect(acceptPress({ nativeEvent: {}, timeStamp: timestamp }, false)).toBe(true);
  });
});

test('quick taps on repeatable controls are accepted', () => {
  sendPress({ afterMs: 10_000, isRepeatable: true });
  expect(sendPress({ afterMs: 150, isRepeatable: true })).toBe(true);
});
