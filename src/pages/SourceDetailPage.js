import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { BreakdownCard } from '../components/earn/BreakdownCard';
import { HistoryCard } from '../components/earn/HistoryCard';
import { PaymentNotices } from '../components/earn/PaymentNotices';
import { RateCard } from '../components/earn/RateCard';
import { ReadingNotice } from '../components/earn/ReadingNotice';
import { SourceHeadline } from '../components/earn/SourceHeadline';
import { SourceSettingsCard } from '../components/earn/SourceSettingsCard';
import { useSourceActions } from '../components/earn/useSourceActions';
import { useSourceRefresh } from '../components/earn/useSourceRefresh';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { BREATHWORK_SOURCE_ID, isAppTimeSource, isReadableSource } from '../domain/sources';
import { getSourceName } from '../locales/describeSource';
import { useColors } from '../styles/useTheme';

export function SourceDetailPage({ navigation, route }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { sources, deviceStatus } = useSnapshot();
  const source = sources.find(({ id }) => id === route.params.sourceId);
  const actions = useSourceActions(source);
  const { isReading, isRequested, requestRead } = useSourceRefresh(source);
  const { id, enabled } = source;

  function renderPrimaryButton() {
    if (!enabled) {
      const label = t(source.needsApps ? 'source.chooseAndTurnOn' : 'source.turnOn');
      return <Button label={label} isBusy={actions.isPending} onPress={actions.enableSource} />;
    }
    if (id !== BREATHWORK_SOURCE_ID) return null;
    const openBreathwork = () => navigation.navigate('Breathwork');
    return <Button label={t('earn.breathwork.start')} onPress={openBreathwork} />;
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
  const refreshControl =
    id === BREATHWORK_SOURCE_ID ? undefined : (
      <RefreshControl
        refreshing={isRequested}
        onRefresh={requestRead}
        tintColor={colors.textMuted}
      />
    );

  return (
    <Page toolbar={toolbar} footer={footer} refreshControl={refreshControl}>
      <SourceHeadline source={source} />
      <ReadingNotice source={source} onRetry={requestRead} onChooseApps={actions.chooseApps} />
      <PaymentNotices source={source} />
      {isReadableSource(source) && (
        <BreakdownCard source={source} isReading={isReading} onRefresh={requestRead} />
      )}
      <HistoryCard source={source} />
      <SourceSettingsCard
        source={source}
        onChooseApps={actions.chooseApps}
        onRemoveApps={actions.removeApps}
      />
      <RateCard source={source} />
      <Text variant="caption" color="textMuted">
        {isAppTimeSource(source)
          ? t('source.apps.counting', { count: deviceStatus.usageStepMinutes })
          : t(`sources.${id}.counting`)}
      </Text>
      {actions.isConfirmingEnable && (
        <ConfirmDialog
          title={t('source.missingData.dialog.title', { source: getSourceName(id) })}
          message={t('source.missingData.dialog.message', { count: source.shareCount })}
          confirmLabel={t('source.missingData.dialog.confirm')}
          cancelLabel={t('source.missingData.dialog.cancel')}
          onConfirm={actions.confirmEnable}
          onCancel={actions.cancelEnable}
        />
      )}
    </Page>
  );
}
