import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useSelectionSummary } from '../../context/useSelectionSummary';
import { isAppTimeSource } from '../../domain/sources';
import { describeSelectionNames } from '../../locales/describeSelection';
import { formatQuantity } from '../../locales/format';
import { ListCard } from '../Card';
import { Row } from '../Row';

export function SourceSettingsCard({ source, onChooseApps, onRemoveApps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, goal, unit, needsPro, appSelectionToken } = source;
  return (
    <ListCard>
      {isAppTimeSource(source) && <AppsRow source={source} onPress={onChooseApps} />}
      {needsPro && appSelectionToken !== null && (
        <Row
          icon="remove-circle"
          title={t('source.apps.remove')}
          subtitle={t('source.apps.removeHint')}
          hasChevron={false}
          onPress={onRemoveApps}
        />
      )}
      <Row
        icon="flag"
        title={t('source.dailyGoal')}
        subtitle={formatQuantity(goal, unit)}
        onPress={() => navigation.navigate('SourceGoal', { sourceId: id })}
      />
    </ListCard>
  );
}

function AppsRow({ source, onPress }) {
  const { t } = useTranslation();
  const { needsReselection } = useSnapshot().readingBySourceId[source.id];
  const summary = useSelectionSummary(needsReselection ? null : source.appSelectionToken);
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
