import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import {
  createEmptyToken,
  findSelectionError,
  getSelectionSummary,
  MAX_ITEMS_PER_TYPE,
} from './selection';
import { USAGE_STEP_MINUTES } from './usageTally';

/** The system's app list, editing a draft of `token` that only Done hands to `onDone`. */
export function ActivityPicker({ deviceActivity, token, purpose, onDone, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [draftToken, setDraftToken] = useState(token);
  // The native list owns the selection while mounted: passing each change back would undo a tap
  // made in between. The list can crash, and a new `key` mounts another one from the draft.
  const [list, setList] = useState({ key: 0, initialToken: token });
  const summary = getSelectionSummary(deviceActivity, draftToken);
  const error = findSelectionError(summary, purpose);

  return (
    <View style={styles.sheet}>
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

      <deviceActivity.DeviceActivitySelectionView
        key={list.key}
        testID="activityList"
        // The native prop is not optional, so it is omitted for a new selection.
        familyActivitySelection={list.initialToken ?? undefined}
        headerText={t(`ios.picker.${purpose}.hint`, { minutes: USAGE_STEP_MINUTES })}
        footerText={t(`ios.picker.${purpose}.footnote`)}
        onSelectionChange={({ nativeEvent }) => setDraftToken(nativeEvent.familyActivitySelection)}
        style={styles.flexible}
      />

      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, layout.pageMargin) }]}>
        <View style={styles.row}>
          <Text variant="secondaryLabel" isTabular style={styles.flexible}>
            {formatSummary(t, summary)}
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
          onPress={() => onDone(draftToken ?? createEmptyToken(deviceActivity))}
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
    limit: MAX_ITEMS_PER_TYPE,
  });

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={[styles.row, styles.error]}>
      <Icon name="alert-circle" color="warning" />
      <Text variant="secondary" color="warning" style={styles.flexible}>
        {message}
      </Text>
    </View>
  );
}

function formatSummary(t, summary) {
  const parts = ['appCount', 'categoryCount', 'webDomainCount']
    .filter((field) => summary[field] > 0)
    .map((field) => t(`ios.picker.${field}`, { count: summary[field] }));
  return parts.length > 0 ? parts.join(' · ') : t('ios.picker.nothingSelected');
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
