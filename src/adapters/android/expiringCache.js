/** Caches promises by key for `maxAgeMs` of uptime. A rejected promise is not kept. */
export function createExpiringCache({ clock, maxAgeMs }) {
  const entries = new Map();

  function deleteExpiredEntries(uptimeMs) {
    for (const [key, entry] of entries) {
      if (uptimeMs >= entry.expiresAtMs) entries.delete(key);
    }
  }

  return {
    getOrLoad(key, loadValue) {
      const uptimeMs = clock.getUptimeMs();
      deleteExpiredEntries(uptimeMs);
      if (!entries.has(key)) {
        const promise = loadValue();
        entries.set(key, { promise, expiresAtMs: uptimeMs + maxAgeMs });
        promise.catch(() => entries.delete(key));
      }
      return entries.get(key).promise;
    },

    clear: () => entries.clear(),
  };
}
