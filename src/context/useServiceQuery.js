import { useQuery } from '@tanstack/react-query';

import { useServiceContext } from './ServiceContext';

/**
 * Returns the query of `load(context)`. It reloads on mount and when one of `topics` changes; see
 * `createQueryCache`. The other `options` are those of `useQuery`.
 */
export function useServiceQuery(queryKey, load, { topics, ...options } = {}) {
  const context = useServiceContext();
  return useQuery({ queryKey, queryFn: () => load(context), meta: { topics }, ...options });
}
