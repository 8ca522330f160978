/** Converts `shares` that sum to 1 into whole percents that sum to 100, by largest remainder. */
export function roundShares(shares) {
  const percents = shares.map((share) => Math.floor(100 * share));
  const missingCount = 100 - percents.reduce((total, percent) => total + percent, 0);
  const roundedUpIndexes = shares
    .map((share, index) => ({ index, remainder: 100 * share - percents[index] }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, missingCount)
    .map(({ index }) => index);
  return percents.map((percent, index) => percent + Number(roundedUpIndexes.includes(index)));
}
