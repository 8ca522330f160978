import { useTranslation } from 'react-i18next';

import { showEarnedToast, showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { isReadableSource } from '../../domain/sources';
import { refreshSource } from '../../services/earning/refreshService';
import { useReadWhileShown } from './useReadWhileShown';

/**
 * Keeps `source` current while its screen is shown. `requestRead` is the user's own refresh, and
 * `isRequested` distinguishes it from an automatic one.
 */
export function useSourceRefresh(source) {
  const { id } = source;
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const isReadingOnShow = useReadWhileShown(isReadableSource(source) ? [id] : []);

  async function readAndReport(context) {
    showEarnedToast(await refreshSource(context, id));
    if (context.status.getState().failedSourceIds.includes(id)) {
      showToast(t('source.readFailed'), { icon: 'alert-circle' });
    }
  }

  return {
    isReading: isPending || isReadingOnShow,
    isRequested: isPending,
    requestRead: () => runAction(readAndReport),
  };
}
