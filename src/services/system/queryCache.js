import { notifyManager, QueryCache, QueryClient } from '@tanstack/query-core';

export const SNAPSHOT_QUERY_KEY = ['snapshot'];

// With the default timer, an action would finish one frame before the screen shows its result.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/**
 * Holds the query `client`, and reloads the queries that a change outdates. A topic is the name of
 * a table, `status`, `clock` (time changed the state) or `appOpen`. The snapshot follows every
 * topic, and any other query those in its `meta.topics`.
 */
export function createQueryCache(logger) {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logger.logError(queryKey[0], error),
    }),
  });
  const changedTopics = new Set();
  let flushTimer = null;
  let snapshotReload = Promise.resolve();

  async function reloadQuery({ queryKey, state, promise }) {
    // An invalidation restarts a running reload, but joins a first load, which predates the change.
    if (state.data === undefined && state.fetchStatus === 'fetching') {
      await Promise.allSettled([promise]);
    }
    await client.invalidateQueries({ queryKey, exact: true });
  }

  function reloadQueries(filters) {
    return Promise.all(client.getQueryCache().findAll(filters).map(reloadQuery));
  }

  /** Starts the reloads now. Resolves once the snapshot includes every reported change. */
  function flushChanges() {
    clearTimeout(flushTimer);
    flushTimer = null;
    if (changedTopics.size > 0) {
      const topics = [...changedTopics];
      changedTopics.clear();
      snapshotReload = reloadQueries({ queryKey: SNAPSHOT_QUERY_KEY });
      reloadQueries({
        predicate: ({ meta }) => topics.some((topic) => meta?.topics?.includes(topic)),
      });
    }
    return snapshotReload;
  }

  /** Changes reported within one timer tick share one reload. */
  function reportChanges(topics) {
    topics.forEach((topic) => changedTopics.add(topic));
    flushTimer ??= setTimeout(flushChanges);
  }

  return { client, reportChanges, flushChanges };
}
