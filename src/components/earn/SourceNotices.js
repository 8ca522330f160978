import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { calculateDailyTarget } from '../../domain/credits';
import { isHealthSource } from '../../domain/sources';
import { describeStaleData, hasTrackingStartedToday } from '../../locales/describeSource';
import { formatCredits, formatTime } from '../../locales/format';
import { refreshEarnings } from '../../services/earning/refreshService';
import { Banner } from '../Banner';
import { showEarnedToast } from '../../context/toasts';
import { AccessErrorBanner } from './AccessErrorBanner';

/** The banners of Source Detail: what is wrong, and what turning the source on would change. */
export function SourceNotices({ source }) {
  const { t } = useTranslation();
  const { today, profile } = useSnapshot();
  const { runAction } = useAction();
  const isReadable = !source.accessError && !source.isStale;
  const retryRefresh = () => runAction(refreshEarnings, showEarnedToast);

  return (
    <>
      <AccessErrorBanner problem={source.accessError} />
      {source.isStale && !source.accessError && (
        <Banner
          message={describeStaleData(source)}
          actions={[{ label: t('common.retry'), onPress: retryRefresh }]}
        />
      )}
      {!source.enabled && (
        <Banner
          tone="info"
          icon="pie-chart"
          message={t('source.sharePreview', {
            count: source.shareCount,
            target: formatCredits(calculateDailyTarget(profile)),
            share: formatCredits(source.targetCredits),
          })}
        />
      )}
      {source.enabled && isReadable && hasTrackingStartedToday(source, today) && (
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
