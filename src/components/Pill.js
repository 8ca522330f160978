import { StyleSheet, View } from 'react-native';

import { brandColors } from '../styles/theme';
import { useColors } from '../styles/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short label. The `glass` tone is for use on the gradient. */
export function Pill({ label, icon, tone = 'accent' }) {
  const colors = useColors();
  const { fill, color } = {
    accent: { fill: colors.accentSurface, color: colors.accentText },
    glass: { fill: brandColors.glass, color: brandColors.onGradient },
  }[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="captionLabel" color={color} isTabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
});
