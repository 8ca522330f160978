import { useCallback } from 'react';

import { useQuery } from './useQuery';

/** Returns the summary of `token`: `null` without a token, and `undefined` until it has loaded. */
export function useSelectionSummary(token) {
  const loadSummary = useCallback(
    async ({ screenTime }) => (token ? screenTime.getSelectionSummary(token) : null),
    [token],
  );
  return useQuery(loadSummary).data;
}
