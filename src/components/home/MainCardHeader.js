import { StyleSheet, View } from 'react-native';

import { brandColors, splitRow } from '../../styles/theme';
import { Text } from '../Text';

export function MainCardHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text variant="secondary" color={brandColors.onGradientMuted} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...splitRow,
    gap: 6,
  },
  title: { flexShrink: 1 },
});
