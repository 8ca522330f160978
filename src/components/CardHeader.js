import { StyleSheet, View } from 'react-native';

import { splitRow } from '../styles/theme';
import { Text } from './Text';

export function CardHeader({ title, note, children }) {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" style={styles.text}>
        {title}
      </Text>
      {note && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...splitRow,
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
