/** Implements AsyncStorage's interface over `itemsByKey`, which is serializable. */
export function createFakeStorage(itemsByKey = {}) {
  return {
    getItem: async (key) => itemsByKey[key] ?? null,
    setItem: async (key, value) => void (itemsByKey[key] = value),
    removeItem: async (key) => void delete itemsByKey[key],
    clear: async () => Object.keys(itemsByKey).forEach((key) => delete itemsByKey[key]),
  };
}
