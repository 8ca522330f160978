import * as fc from 'fast-check';

import { selectNonOverlappingSamples } from '../../src/adapters/healthOverlap';
import { SECOND_MS } from '../../src/domain/dates';

function createSample(recorderKey, startSeconds, endSeconds, value = 10) {
  return {
    recorder: { key: recorderKey },
    startMs: startSeconds * SECOND_MS,
    endMs: endSeconds * SECOND_MS,
    value,
  };
}

function sumValues(samples) {
  return samples.reduce((total, sample) => total + sample.value, 0);
}

function calculateTotal(samples) {
  return sumValues(selectNonOverlappingSamples(samples));
}

test('selects nothing from no samples', () => {
  expect(selectNonOverlappingSamples([])).toEqual([]);
});

test.each([
  ['adds samples that touch', ['watch', 0, 600], ['phone', 600, 900], 20],
  ['adds samples that overlap by 5 seconds', ['watch', 0, 600], ['phone', 595, 900], 20],
  ['counts one of two that overlap by 6 seconds', ['watch', 0, 600], ['phone', 594, 900], 10],
  ['tolerates 5 seconds within one recorder', ['watch', 0, 600], ['watch', 595, 900], 20],
  ['adds short samples of one recorder', ['watch', 0, 2], ['watch', 3, 5], 20],
  ['extends a short sample for another recorder', ['watch', 0, 2], ['phone', 54, 56], 10],
  ['extends a short sample to no more than a minute', ['watch', 0, 2], ['phone', 60, 62], 20],
  ['counts a short duplicate once', ['watch', 0, 3], ['watch', 0, 3], 10],
  ['counts a duplicate without a duration once', ['watch', 7, 7], ['watch', 7, 7], 10],
  ['counts a short sample inside a long one once', ['watch', 0, 600], ['watch', 300, 302], 10],
])('%s', (_, first, second, expectedTotal) => {
  expect(calculateTotal([createSample(...first), createSample(...second)])).toBe(expectedTotal);
});

test('prefers two smaller samples to the largest one that overlaps both', () => {
  const samples = [
    createSample('watch', 0, 600, 60),
    createSample('phone', 300, 900, 100),
    createSample('watch', 600, 1200, 60),
  ];
  expect(selectNonOverlappingSamples(samples)).toEqual([samples[0], samples[2]]);
});

describe('for any samples', () => {
  const sampleArbitrary = fc
    .tuple(
      fc.constantFrom('watch', 'phone', 'band'),
      fc.nat(400),
      fc.oneof(fc.nat(12), fc.nat(200)),
      fc.nat(100),
    )
    .map(([key, start, duration, value]) => createSample(key, start, start + duration, value));
  const samplesArbitrary = fc.array(sampleArbitrary, { maxLength: 10, size: 'max' });

  function assertProperty(checkSamples) {
    fc.assert(fc.property(samplesArbitrary, checkSamples), { numRuns: 1000 });
  }

  function hasConflict(first, second) {
    if (first.startMs === second.startMs) return true;
    const [earlier, later] = first.startMs < second.startMs ? [first, second] : [second, first];
    const durationMs = earlier.endMs - earlier.startMs;
    const elapsedMs = later.startMs - earlier.startMs;
    return earlier.recorder.key === later.recorder.key
      ? durationMs - elapsedMs > Math.min(5 * SECOND_MS, durationMs / 2)
      : Math.max(durationMs, 60 * SECOND_MS) - elapsedMs > 5 * SECOND_MS;
  }

  function calculateTotalByBruteForce([sample, ...otherSamples]) {
    if (!sample) return 0;
    const compatibleSamples = otherSamples.filter((other) => !hasConflict(sample, other));
    return Math.max(
      calculateTotalByBruteForce(otherSamples),
      sample.value + calculateTotalByBruteForce(compatibleSamples),
    );
  }

  test('the total equals that of a search over every subset', () => {
    assertProperty((samples) => {
      expect(calculateTotal(samples)).toBe(calculateTotalByBruteForce(samples));
    });
  });

  test('no two selected samples conflict', () => {
    assertProperty((samples) => {
      const conflictingSamples = selectNonOverlappingSamples(samples).filter((sample, _, all) =>
        all.some((other) => other !== sample && hasConflict(sample, other)),
      );
      expect(conflictingSamples).toEqual([]);
    });
  });

  test("the total is at least one recorder's own", () => {
    assertProperty((samples) => {
      const watchSamples = samples.filter(({ recorder }) => recorder.key === 'watch');
      expect(calculateTotal(samples)).toBeGreaterThanOrEqual(calculateTotal(watchSamples));
    });
  });
});
