import { StyleSheet, View } from 'react-native';

import { brandColors } from '../../styles/theme';
import { Text } from '../Text';

export function HeroHeader({ title, children }) {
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { flexShrink: 1 },
});
