import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { showEarnedToast, showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { lacksRecentData } from '../../domain/sourceOffers';
import { describeStaleData } from '../../locales/describeSource';
import { fixBackgroundReading } from '../../services/earning/backgroundService';
import { fetchSnapshot } from '../../services/system/snapshotService';
import { Banner } from '../Banner';
import { AccessErrorBanner } from './AccessErrorBanner';
import { MissingDataBanner } from './MissingDataBanner';

/** Shows the most serious obstacle to reading `source`, if there is one, with its fix. */
export function ReadingNotice({ source, onRetry, onChooseApps }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { needsReselection, backgroundError } = snapshot.readingBySourceId[source.id];

  if (source.accessError) return <AccessErrorBanner accessError={source.accessError} />;
  if (needsReselection) {
    return (
      <Banner
        title={t('source.reselection.title')}
        message={t('source.reselection.message')}
        actions={[{ label: t('source.reselection.action'), onPress: onChooseApps }]}
      />
    );
  }
  if (source.isStale) {
    const actions = [{ label: t('common.retry'), onPress: onRetry }];
    return <Banner message={describeStaleData(source)} actions={actions} />;
  }
  if (lacksRecentData(source, snapshot)) return <MissingDataBanner source={source} />;
  if (backgroundError && snapshot.earningSources.some(({ id }) => id === source.id)) {
    return <BackgroundErrorBanner sourceId={source.id} backgroundError={backgroundError} />;
  }
  return null;
}

function BackgroundErrorBanner({ sourceId, backgroundError }) {
  const { t } = useTranslation();
  const { runAction } = useAction();

  async function requestFix(context) {
    showEarnedToast(await fixBackgroundReading(context, sourceId));
    const { readingBySourceId } = await fetchSnapshot(context);
    const isFixed = readingBySourceId[sourceId].backgroundError === null;
    if (isFixed) showToast(t('source.background.fixed'));
    else showToast(t('source.background.notFixed'), { icon: 'alert-circle' });
  }

  const fix = backgroundError !== 'unsupported' && {
    label: t(`source.background.${backgroundError}.action`),
    onPress: () => runAction(requestFix),
  };
  return (
    <Banner
      icon="moon"
      title={t('source.background.title')}
      message={t(`source.background.${backgroundError}.message`)}
      actions={fix ? [fix] : []}
    />
  );
}
