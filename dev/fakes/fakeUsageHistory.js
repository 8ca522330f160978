// The minutes in each app on the last 7 whole days, oldest first.
const DAILY_MINUTES_BY_LABEL = {
  Clips: [64, 58, 71, 49, 80, 96, 86],
  Feed: [52, 41, 45, 38, 47, 60, 53],
  Chatter: [28, 33, 25, 36, 40, 29, 26],
  Streamly: [0, 0, 44, 0, 0, 68, 42],
  Books: [12, 18, 0, 16, 22, 14, 9],
  Lingo: [15, 8, 12, 18, 5, 15, 8],
  'Word Grid': [9, 11, 7, 8, 12, 6, 10],
  Mail: [12, 10, 14, 9, 8, 1, 2],
  Headlines: [6, 7, 4, 8, 5, 3, 9],
  Longform: [5, 7, 0, 6, 4, 3, 3],
  Maps: [0, 14, 0, 0, 3, 18, 0],
  Snapshots: [2, 0, 5, 3, 6, 8, 4],
  Bank: [0, 0, 4, 0, 3, 0, 0],
};

/** The usage history of the fake `ScreenTime`. */
export function createFakeUsageHistory(state) {
  return {
    async getDailyAverages() {
      if (!state.isGranted) return {};
      const usedApps = state.installedApps.filter(({ label }) => label in DAILY_MINUTES_BY_LABEL);
      return Object.fromEntries(
        usedApps.map(({ packageName, label }) => [
          packageName,
          calculateMean(DAILY_MINUTES_BY_LABEL[label]),
        ]),
      );
    },
  };
}

function calculateMean(values) {
  return values.reduce((total, value) => total + value, 0) / values.length;
}
