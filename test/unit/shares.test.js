import { roundShares } from '../../src/domain/shares';

test.each([
  [[1], [100]],
  [
    [0.71, 0.29],
    [71, 29],
  ],
  [
    [1 / 3, 1 / 3, 1 / 3],
    [34, 33, 33],
  ],
  [
    [0.505, 0.247, 0.248],
    [50, 25, 25],
  ],
])('the shares %j become the percents %j', (shares, expectedPercents) => {
  expect(roundShares(shares)).toEqual(expectedPercents);
});
