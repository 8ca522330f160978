import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { getLocalDate } from '../../domain/dates';
import { isHealthSource } from '../../domain/sources';
import { describeStaleData } from '../../locales/describeSource';
import { formatTime } from '../../locales/format';
import { refreshEarnings } from '../../services/earning/refreshService';
import { Banner } from '../Banner';
import { showEarnedToast } from '../../context/toasts';
import { AccessErrorBanner } from './AccessErrorBanner';

/** The banners of Source Detail: what is wrong, and what turning the source on would change. */
export function SourceNotices({ source }) {
  const { t } = useTranslation();
  const { today } = useSnapshot();
  const { runAction } = useAction();
  const isReadable = !source.accessError && !source.isStale;
  const retryRefresh = () => runAction(refreshEarnings, showEarnedToast);

  return (
    <>
      {source.accessError && <AccessErrorBanner accessError={source.accessError} />}
      {source.isStale && !source.accessError && (
        <Banner
          message={describeStaleData(source)}
          actions={[{ label: t('common.retry'), onPress: retryRefresh }]}
        />
      )}
      {source.enabled &&
        isReadable &&
        source.appsSelectedAt !== null &&
        getLocalDate(source.appsSelectedAt) === today && (
          <Banner
            tone="info"
            icon="time"
            message={t('source.trackingStarted', { time: formatTime(source.appsSelectedAt) })}
          />
        )}
      {source.enabled && isReadable && isHealthSource(source) && source.value === null && (
        <Banner tone="info" message={t('source.noDataYet')} />
      )}
    </>
  );
}
