import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../context/announcements';
import { countSelectedItems } from '../../domain/selectionSummary';
import { describeSelectionCounts } from '../../locales/describeSelection';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';

/** The system's app list, editing a draft of `token` that only Done hands to `onDone`. */
export function ActivityPicker({ screenTime, ListView, token, purpose, onDone, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [draftToken, setDraftToken] = useState(token);
  // The native list owns the selection while mounted: passing each change back would undo a tap
  // made in between. The list can crash, and a new `key` mounts another one from the draft.
  const [list, setList] = useState({ key: 0, initialToken: token });
  const { summary, error } = screenTime.inspectSelection(draftToken, purpose);
  const { usageStepMinutes } = screenTime.capabilities;

  return (
    <View style={[styles.sheet, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.flexible}>
          {t(`ios.picker.${purpose}.title`)}
        </Text>
        <Touchable onPress={onCancel} style={styles.textButton}>
          <Text variant="label" color="accentText">
            {t('common.cancel')}
          </Text>
        </Touchable>
      </View>

      <ListView
        key={list.key}
        testID="activityList"
        // The native prop is not optional, so it is omitted for a new selection.
        familyActivitySelection={list.initialToken ?? undefined}
        headerText={t(`ios.picker.${purpose}.hint`, { minutes: usageStepMinutes })}
        footerText={t(`ios.picker.${purpose}.footnote`)}
        onSelectionChange={({ nativeEvent }) => setDraftToken(nativeEvent.familyActivitySelection)}
        style={styles.flexible}
      />

      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, layout.pageMargin) }]}>
        <View style={styles.row}>
          <Text variant="secondaryLabel" isTabular style={styles.flexible}>
            {countSelectedItems(summary) > 0
              ? describeSelectionCounts(summary)
              : t('ios.picker.nothingSelected')}
          </Text>
          <Touchable
            onPress={() => setList({ key: list.key + 1, initialToken: draftToken })}
            style={styles.textButton}
          >
            <Icon name="refresh" size={16} color="accentText" />
            <Text variant="secondaryLabel" color="accentText">
              {t('ios.picker.reload')}
            </Text>
          </Touchable>
        </View>
        {error && <SelectionError error={error} />}
        <Button
          label={t('common.done')}
          isDisabled={error !== null}
          onPress={() => onDone(draftToken ?? screenTime.createEmptyToken())}
        />
      </View>
    </View>
  );
}

function SelectionError({ error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(`ios.picker.errors.${error.code}`, {
    count: error.count,
    limit: error.limit,
  });

  useAnnouncement(message);

  return (
    <View accessible role="alert" style={[styles.row, styles.error]}>
      <Icon name="alert-circle" color="warning" />
      <Text variant="secondary" color="warning" style={styles.flexible}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.pageMargin,
    paddingVertical: 12,
    backgroundColor: colors.surface,
  },
  textButton: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  footer: {
    gap: 8,
    paddingHorizontal: layout.pageMargin,
    paddingTop: 8,
    backgroundColor: colors.surface,
  },
  error: { padding: 12, marginBottom: 4, borderRadius: 14, backgroundColor: colors.warningSurface },
}));
