import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { showEarnedToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { getSourceName } from '../../locales/describeSource';
import { setSourceEnabled } from '../../services/earning/sourceService';
import { Banner } from '../Banner';
import { Text } from '../Text';

/** Explains why a source has had no data for 14 days, and offers to turn an enabled one off. */
export function MissingDataBanner({ source, onDismiss }) {
  const { t } = useTranslation();
  const { enabledCount } = useSnapshot();
  const { runAction } = useAction();
  const sourceName = getSourceName(source.id);
  const disableSource = () =>
    runAction((context) => setSourceEnabled(context, source.id, false), showEarnedToast);
  const disableAction = {
    label: t('source.missingData.turnOff', { source: sourceName }),
    onPress: disableSource,
  };

  return (
    <Banner
      title={t('source.missingData.title', { source: sourceName })}
      message={t(`source.missingData.cause.${source.kind}`)}
      actions={source.enabled ? [disableAction] : []}
      onDismiss={onDismiss}
    >
      {source.enabled && enabledCount > 1 && (
        <Text variant="secondary" color="warning">
          {t('source.missingData.takesShare', { count: enabledCount })}
        </Text>
      )}
    </Banner>
  );
}
