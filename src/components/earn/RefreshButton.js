import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows `note` about the last read, or its `shortNote`, and reads again when pressed. */
export function RefreshButton({ note, shortNote, onPress, style }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('earn.read.refresh', { note })}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name="refresh" size={14} color="accentText" />
      <Text variant="caption" color="textMuted" style={styles.note}>
        {shortNote ?? note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    paddingVertical: 10,
  },
  note: { flexShrink: 1 },
});
