import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickerViews } from '../../context/PickerViewsContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { describeEarningApps } from '../../locales/describeLock';
import { describeSelectionCounts, describeSelectionNames } from '../../locales/describeSelection';
import { Banner, ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { PageTitle } from '../PageTitle';
import { ScreenTimeBanner } from '../ScreenTimeBanner';
import { Text } from '../Text';

/** The body of the App Picker. `draft` comes from `useBlockSetDraft`. */
export function BlockSetEditor({ draft }) {
  const { t } = useTranslation();
  const { isScreenTimeOff, session, lockState } = useSnapshot();
  return (
    <>
      <PageTitle title={t('picker.title')} description={t('picker.description')} />
      {isScreenTimeOff && <ScreenTimeBanner />}
      {draft.keepsStoredBlockSet && (
        <Banner
          icon="lock-closed"
          title={t('lock.editor.stillLockedTitle', {
            items: describeSelectionCounts(lockState.counts),
          })}
          message={t('lock.editor.stillLockedMessage')}
          actions={[{ label: t('lock.editor.restore'), onPress: draft.discardDraft }]}
        />
      )}
      {draft.isEmpty ? (
        <EmptyState
          illustration="apps"
          title={t('picker.emptyTitle')}
          message={t(selectEmptyMessageKey(draft, lockState))}
        />
      ) : (
        <SelectionCard draft={draft} canEdit={!isScreenTimeOff} />
      )}
      {session && !draft.isEmpty && (
        <Banner tone="info" icon="time" message={t('picker.duringUnlock')} />
      )}
      <Banner tone="info" icon="bulb" message={t('picker.advice')} />
    </>
  );
}

/** The App Picker's error and primary button, which opens the picker until there is a selection. */
export function BlockSetFooter({ draft }) {
  const { t } = useTranslation();
  const { isScreenTimeOff } = useSnapshot();
  if (draft.isEmpty) {
    return (
      <Button label={t('picker.choose')} isDisabled={isScreenTimeOff} onPress={draft.pickApps} />
    );
  }
  if (draft.error?.code === 'LOCKS_EARNING_APP') {
    return (
      <>
        <Banner role="alert" message={describeEarningApps(draft.error.details)} />
        <Button
          label={t('lock.editor.removeAndSave')}
          onPress={() => draft.saveDraft({ removesFromSources: true })}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={draft.error} />
      <Button label={t('common.save')} isBusy={draft.isSaving} onPress={() => draft.saveDraft()} />
    </>
  );
}

function selectEmptyMessageKey({ keepsStoredBlockSet }, { status }) {
  if (keepsStoredBlockSet) return 'lock.editor.emptyDraftMessage';
  if (status === 'selectionVoided') return 'lock.banner.reselectMessage';
  if (status === 'appsUninstalled') return 'lock.editor.uninstalledMessage';
  return 'picker.emptyMessage';
}

function SelectionCard({ draft, canEdit }) {
  const { t } = useTranslation();
  const { SelectionIcons } = usePickerViews();
  const { summary, token } = draft;
  const names = summary && describeSelectionNames(summary);
  return (
    <Card style={styles.card}>
      <SelectionIcons token={token} />
      <View>
        <Text variant="heading" isCentered>
          {summary ? t('picker.selected', { items: describeSelectionCounts(summary) }) : ' '}
        </Text>
        {names ? (
          <Text variant="secondary" color="textMuted" isCentered>
            {names}
          </Text>
        ) : null}
      </View>
      {canEdit && (
        <Button
          label={t('picker.change')}
          variant="secondary"
          onPress={draft.pickApps}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16, paddingTop: 28 },
  button: { alignSelf: 'stretch' },
});
