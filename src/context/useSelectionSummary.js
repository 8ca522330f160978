import { useServiceQuery } from './useServiceQuery';

/** Returns the summary of `token`: `null` without a token, and `undefined` until it has loaded. */
export function useSelectionSummary(token) {
  const loadSummary = ({ screenTime }) => (token ? screenTime.getSelectionSummary(token) : null);
  return useServiceQuery(['selectionSummary', token], loadSummary, { topics: ['appOpen'] }).data;
}
