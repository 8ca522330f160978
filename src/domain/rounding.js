// Floating-point error in the Credit formulas stays below 1e-11, and an exact result is either on
// a rounding boundary or more than 1e-8 from it. This tolerance therefore gives the exact answer.
const TOLERANCE = 1e-9;

export function roundHalfUp(value) {
  return Math.floor(value + 0.5 + TOLERANCE);
}

export function roundUp(value) {
  return Math.ceil(value - TOLERANCE) + 0; // Adding 0 turns -0 into 0.
}

export function roundDown(value) {
  return Math.floor(value + TOLERANCE);
}

export function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
