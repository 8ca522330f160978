import { calculateUnlockCost } from '../../src/domain/unlockPolicy';
import { evaluatePolicy } from '../support/unlockPolicy';

describe('unlock price', () => {
  test.each([
    [5, 0.5, 3],
    [50, 1.1, 55],
    [240, 3, 720],
  ])('%d min at a rate of %d cost %d', (minutes, creditsPerMinute, expected) => {
    expect(calculateUnlockCost({ minutes, creditsPerMinute })).toBe(expected);
  });

  test.each([
    [10, 20],
    [30, 0],
    [40, 0],
  ])('a balance of %d is %d short of 30 min', (balance, expected) => {
    expect(evaluatePolicy({ balance }, 30).missingCredits).toBe(expected);
  });

  test.each([
    [4, 1, 0],
    [19, 1, 15],
    [55, 1.1, 50],
  ])('%d Credits at a rate of %d buy %d min', (balance, creditsPerMinute, expected) => {
    expect(evaluatePolicy({ balance, creditsPerMinute }).affordableMinutes).toBe(expected);
  });

  test.each([
    [0, 5],
    [10, 5],
    [15, 15],
    [600, 15],
  ])('with %d affordable minutes the suggestion is %d', (affordableMinutes, expected) => {
    expect(evaluatePolicy({ balance: affordableMinutes }).minutes).toBe(expected);
  });
});
