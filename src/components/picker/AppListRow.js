import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../../styles/theme';
import { CardListItem } from '../CardListItem';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AppIcon } from './AppIcon';

export const AppListRow = memo(function AppListRow({ app, isSelected, isFirst, isLast, onToggle }) {
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        aria-label={app.label}
        aria-checked={isSelected}
        onPress={() => onToggle(app)}
        style={styles.row}
      >
        <AppIcon app={app} />
        <Text variant="label" style={styles.label}>
          {app.label}
        </Text>
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});
