import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { HistoryCard } from '../components/earn/HistoryCard';
import { PaymentNotices } from '../components/earn/PaymentNotices';
import { RateCard } from '../components/earn/RateCard';
import { SourceAppsRow } from '../components/earn/SourceAppsRow';
import { SourceHeadline } from '../components/earn/SourceHeadline';
import { SourceNotices } from '../components/earn/SourceNotices';
import { useSourceActions } from '../components/earn/useSourceActions';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { BREATHWORK_SOURCE_ID, isAppTimeSource } from '../domain/sources';
import { getSourceName } from '../locales/describeSource';
import { formatQuantity } from '../locales/format';

export function SourceDetailPage({ navigation, route }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const source = snapshot.sources.find(({ id }) => id === route.params.sourceId);
  const actions = useSourceActions(source);
  const { id, enabled, goal, unit } = source;

  function renderPrimaryButton() {
    if (!enabled) {
      const label = t(source.needsApps ? 'source.chooseAndTurnOn' : 'source.turnOn');
      return <Button label={label} isBusy={actions.isPending} onPress={actions.enableSource} />;
    }
    if (id !== BREATHWORK_SOURCE_ID) return null;
    const openBreathwork = () => navigation.navigate('Breathwork');
    return <Button label={t('earn.breathwork.start')} onPress={openBreathwork} />;
  }

  function describeMeasurement() {
    if (!isAppTimeSource(source)) return t(`sources.${id}.counting`);
    const { usageStepMinutes } = snapshot.deviceStatus;
    return t('source.apps.counting', { count: usageStepMinutes });
  }

  const toolbar = (
    <Toolbar>
      <Toggle
        label={t('source.toggle', { source: getSourceName(id) })}
        isOn={enabled}
        onChange={enabled ? actions.disableSource : actions.enableSource}
      />
    </Toolbar>
  );
  const primaryButton = renderPrimaryButton();
  const footer = (primaryButton || actions.error) && (
    <>
      <ErrorBanner error={actions.error} />
      {primaryButton}
    </>
  );

  return (
    <Page toolbar={toolbar} footer={footer}>
      <SourceHeadline source={source} />
      <SourceNotices source={source} />
      <PaymentNotices source={source} />
      <HistoryCard source={source} />
      <ListCard>
        {isAppTimeSource(source) && <SourceAppsRow source={source} onPress={actions.chooseApps} />}
        <Row
          icon="flag"
          title={t('source.dailyGoal')}
          subtitle={formatQuantity(goal, unit)}
          onPress={() => navigation.navigate('SourceGoal', { sourceId: id })}
        />
      </ListCard>
      <RateCard source={source} />
      <Text variant="caption" color="textMuted">
        {describeMeasurement()}
      </Text>
    </Page>
  );
}
