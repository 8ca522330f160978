import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countSelectedItems } from '../../domain/selectionSummary';
import { describeSelectionCounts } from '../../locales/describeSelection';
import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useActivityDraft } from './useActivityDraft';

/** The system's app list, editing a draft of `token` that only Done hands to `onDone`. */
export function ActivityPicker({ screenTime, ListView, token, purpose, onDone, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const draft = useActivityDraft({ trialShield: screenTime.trialShield, token, purpose });
  const { summary, error } = screenTime.inspectSelection(draft.token, purpose);
  const { usageStepMinutes } = screenTime.capabilities;
  const alertMessage = error
    ? t(`ios.picker.errors.${error.code}`, { count: error.count, limit: error.limit })
    : draft.hasUndoneChange && t('ios.picker.changeUndone');
  const isTesting = draft.isTesting && error === null;
  const finishPicking = () => onDone(draft.token ?? screenTime.createEmptyToken());

  // This is not a `Page`, because the native list avoids its search keyboard by itself.
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.toolbar}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
        <Text role="heading" variant="subheading" style={styles.flexible}>
          {t(`ios.picker.${purpose}.title`)}
        </Text>
        <IconButton icon="refresh" label={t('ios.picker.reload')} onPress={draft.reloadList} />
      </View>

      <View style={styles.flexible}>
        {/* The native list is transparent once it has crashed, which uncovers this text. */}
        <View aria-hidden style={styles.listBackground}>
          <Text variant="secondary" color="textMuted" isCentered>
            {t('ios.picker.listMissing')}
          </Text>
        </View>
        <ListView
          key={draft.list.key}
          testID="activityList"
          // The native prop is not optional, so it is omitted for a new selection.
          familyActivitySelection={draft.list.initialToken ?? undefined}
          headerText={t(`ios.picker.${purpose}.hint`, { minutes: usageStepMinutes })}
          footerText={t(`ios.picker.${purpose}.footnote`)}
          onSelectionChange={({ nativeEvent }) =>
            draft.changeToken(nativeEvent.familyActivitySelection)
          }
          style={styles.flexible}
        />
      </View>

      {alertMessage && (
        <ScrollView style={styles.errorArea} contentContainerStyle={styles.error}>
          <Banner role="alert" message={alertMessage} />
        </ScrollView>
      )}
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 16) }]}>
        {/* Above the list, a count that wraps would move the rows under the user's finger. */}
        <Text variant="secondary" color="textMuted" isCentered>
          {countSelectedItems(summary) > 0
            ? describeSelectionCounts(summary)
            : t('ios.picker.nothingSelected')}
        </Text>
        <Button
          label={t(isTesting ? 'ios.picker.testing' : 'common.done')}
          isBusy={isTesting}
          isDisabled={error !== null}
          onPress={() => draft.acceptDraft(finishPicking)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  flexible: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: layout.pageMargin,
    paddingVertical: 12,
  },
  listBackground: { position: 'absolute', inset: 0, justifyContent: 'center', padding: 32 },
  // With large text, the error scrolls and leaves room for the list in which it is corrected.
  errorArea: { flexGrow: 0, maxHeight: '25%' },
  error: { paddingTop: 10, paddingHorizontal: layout.pageMargin },
  footer: { gap: 8, paddingTop: 10, paddingHorizontal: layout.pageMargin },
}));
