/** Returns an identifier that is unique on this device. It is not a secret. */
export function createId() {
  return [Math.random(), Math.random()].map((value) => value.toString(36).slice(2)).join('');
}
