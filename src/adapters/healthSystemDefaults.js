/** The `system` of a health source that has no background work: see `healthSystem.js`. */
export const FOREGROUND_ONLY_SYSTEM = {
  isInForeground: () => true,
  getBackgroundAvailability: async () => 'unsupported',
  getAppLabel: () => null,
  storage: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
};
