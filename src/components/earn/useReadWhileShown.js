import { useIsFocused } from '@react-navigation/native';

import { showEarnedToast } from '../../context/toasts';
import { useServiceQuery } from '../../context/useServiceQuery';
import { refreshSources } from '../../services/earning/refreshService';

/**
 * Reads `sourceIds` once the screen is focused, and again after each return to the app. Returns
 * whether that read is running. The results arrive through the snapshot.
 */
export function useReadWhileShown(sourceIds) {
  const isFocused = useIsFocused();

  async function readSources(context) {
    const credits = await refreshSources(context, sourceIds);
    showEarnedToast(credits);
    return credits;
  }

  const { isFetching } = useServiceQuery(['sourceRead', ...sourceIds], readSources, {
    topics: ['appOpen'],
    enabled: isFocused && sourceIds.length > 0,
    staleTime: Infinity,
    gcTime: 0,
  });
  return isFetching;
}
