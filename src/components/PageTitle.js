import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function PageTitle({ title, overline, description, isTab, children }) {
  return (
    <View style={[styles.row, isTab && styles.tabRow]}>
      <View style={styles.texts}>
        {overline && (
          <Text variant="secondary" color="textMuted">
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description && (
          <Text color="textMuted" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, paddingVertical: 4 },
  tabRow: { minHeight: 76, paddingTop: 14 },
  texts: { flex: 1 },
  description: { marginTop: 6 },
});
