import { StyleSheet, View } from 'react-native';

import { splitRow } from '../styles/theme';
import { Text } from './Text';

export function SectionHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...splitRow,
    alignContent: 'center',
    columnGap: 12,
    minHeight: 44,
    marginBottom: -8,
  },
  title: { flexShrink: 1 },
});
