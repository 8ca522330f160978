import { listAxisTicks } from '../../src/domain/chartAxis';

test.each([
  [0, [1, 0]],
  [7.25, [9, 6, 3, 0]],
  [60, [60, 40, 20, 0]],
  [70, [90, 60, 30, 0]],
  [13_840, [15_000, 10_000, 5000, 0]],
])('the axis up to %d has the ticks %j', (maxValue, expectedTicks) => {
  expect(listAxisTicks(0, maxValue)).toEqual(expectedTicks);
});

test('a negative minimum extends the axis below 0 with the same step', () => {
  expect(listAxisTicks(-95, 40)).toEqual([50, 0, -50, -100]);
});
