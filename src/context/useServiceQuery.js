import { useQuery } from '@tanstack/react-query';

import { useServiceContext } from './ServiceContext';
import { showRetryFailure } from './toasts';

/**
 * Returns the query of `load(context)`, with a `refetch` for a Retry button. It reloads on mount
 * and when one of `topics` changes; see `createQueryCache`.
 * The other `options` are those of `useQuery`.
 */
export function useServiceQuery(queryKey, load, { topics, ...options } = {}) {
  const context = useServiceContext();
  const query = useQuery({ queryKey, queryFn: () => load(context), meta: { topics }, ...options });
  return { ...query, refetch: () => query.refetch().then(showRetryFailure) };
}
