import { useTranslation } from 'react-i18next';

import { useSelectionSummary } from '../../context/useSelectionSummary';
import { describeSelectionNames } from '../../locales/describeSelection';
import { Row } from '../Row';

export function SourceAppsRow({ source, onPress }) {
  const { t } = useTranslation();
  const summary = useSelectionSummary(source.appSelectionToken);
  return (
    <Row
      icon="apps"
      title={
        summary ? t('source.apps.count', { count: summary.appCount }) : t('earn.status.needsApps')
      }
      subtitle={(summary && describeSelectionNames(summary)) || t(`sources.${source.id}.examples`)}
      onPress={onPress}
    />
  );
}
