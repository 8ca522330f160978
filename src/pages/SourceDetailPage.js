import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { HistoryCard } from '../components/earn/HistoryCard';
import { RateCard } from '../components/earn/RateCard';
import { SourceAppsRow } from '../components/earn/SourceAppsRow';
import { SourceNotices } from '../components/earn/SourceNotices';
import { useSourceActions } from '../components/earn/useSourceActions';
import { Figure } from '../components/Figure';
import { Page } from '../components/Page';
import { Pill } from '../components/Pill';
import { Row } from '../components/Row';
import { SectionHeader } from '../components/SectionHeader';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { BREATHWORK_SOURCE_ID, isAppTimeSource } from '../domain/sources';
import { describeRate, describeSourceStatus, getSourceName } from '../locales/describeSource';
import { formatQuantity, formatSignedNumber, formatValue } from '../locales/format';
import { splitRow } from '../styles/theme';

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
      <SourceHeadline source={source} day={snapshot} />
      <SourceNotices source={source} />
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
      <SectionHeader title={t('source.rate.title')}>
        <Text variant="secondary" color="textMuted">
          {describeRate(source)}
        </Text>
      </SectionHeader>
      <RateCard source={source} />
      <Text variant="caption" color="textMuted">
        {describeMeasurement()}
      </Text>
    </Page>
  );
}

function SourceHeadline({ source, day }) {
  const { t } = useTranslation();
  const { id, value, goal, unit, enabled, paidCredits } = source;
  const showsStatus = enabled && !source.accessError && !source.isStale;
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          {getSourceName(id)}
        </Text>
        {source.needsPro && <Pill icon="lock-closed" label={t('common.pro')} />}
        {!source.needsPro && paidCredits > 0 && (
          <Pill label={t('common.shortCredits', { amount: formatSignedNumber(paidCredits) })} />
        )}
      </View>
      <Figure
        value={formatValue(value ?? 0, unit)}
        caption={t('source.ofGoalToday', { goal: formatQuantity(goal, unit) })}
      />
      {showsStatus && (
        <Text variant="secondaryLabel" color="accentText">
          {describeSourceStatus(source, day)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    ...splitRow,
    paddingTop: 4,
  },
  title: { flexShrink: 1 },
});
