import { countLibraryCalls, measureEarnedShare } from '../support/readingMeasurements';
import { PLATFORMS } from '../support/simulatedPlatforms';

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['reading', 0.98],
    ['steps', 0.9],
  ])('four weeks of %s earn at least %d of what nightly opens earn', async (sourceId, minShare) => {
    const { nightlyCredits, share } = await measureEarnedShare(platform, sourceId);
    expect(nightlyCredits).toBeGreaterThan(1000);
    expect(share).toBeGreaterThanOrEqual(minShare);
  });

  describe('with every source on', () => {
    let counts;

    beforeAll(async () => {
      counts = await countLibraryCalls(platform);
    });

    test('every sample is read', () => {
      expect(counts.stepCount).toBe(7500);
    });

    test.each([
      ['firstOpen', 30],
      ['firstOpenAfterWeek', 30],
      ['onReturn', 15],
    ])('%s makes at most %d health library calls', (name, budget) => {
      expect(counts[name]).toBeLessThanOrEqual(budget);
    });
  });
});
