// Android's double-tap timeout of 300 ms, plus the duration of the second touch.
export const DOUBLE_TAP_INTERVAL_MS = 400;

const DOUBLE_TAP_DISTANCE = 48;

let lastPress = null;

/**
 * Records a press, unless it is the second tap of a double tap, which can land on
 * whatever the first one opened. `isRepeatable` controls change a value in place, so they accept
 * quick taps in a row. A press by a screen reader or a keyboard has no position and is always accepted.
 */
export function acceptPress(event, isRepeatable) {
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
  if (!pageX && !pageY) return true;
  const isSecondTap =
    lastPress !== null &&
    timestamp - lastPress.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_DISTANCE;
  if (isSecondTap && !(isRepeatable && lastPress.isRepeatable)) return false;
  lastPress = { isRepeatable, pageX, pageY, timestamp };
  return true;
}
