import { memo } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { layout, splitRow } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { CardListItem } from '../CardListItem';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AppIcon } from './AppIcon';

export const MIN_ROW_HEIGHT = 60;

/** A row of "Most used" has `usageFraction`, the app's use relative to that of the first row. */
export const AppListRow = memo(function AppListRow({
  app,
  usageFraction,
  isSelected,
  isFirst,
  isLast,
  onToggle,
}) {
  const styles = useStyles();
  const duration = app.dailyMinutes > 0 ? formatDuration(app.dailyMinutes) : null;
  const isMostUsed = usageFraction !== undefined;
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        aria-label={
          isMostUsed ? i18n.t('picker.appWithUsage', { app: app.label, duration }) : app.label
        }
        accessibilityHint={
          duration && !isMostUsed ? i18n.t('picker.dailyUsage', { duration }) : undefined
        }
        aria-checked={isSelected}
        onPress={() => onToggle(app)}
        style={styles.row}
      >
        <AppIcon app={app} />
        <View style={styles.body}>
          <Text variant="label" style={styles.label}>
            {app.label}
          </Text>
          {duration && (
            <Text variant="caption" color="textMuted">
              {duration}
            </Text>
          )}
          {isMostUsed && (
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${usageFraction * 100}%` }]} />
            </View>
          )}
        </View>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </CardListItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 12,
  },
  body: { ...splitRow, flex: 1, columnGap: 8 },
  label: { flexShrink: 1 },
  track: {
    width: '100%',
    height: 4,
    marginTop: 5,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  fill: { height: 4, minWidth: 4, borderRadius: 2, backgroundColor: colors.chartSpent },
}));
