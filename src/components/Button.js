import { ActivityIndicator, StyleSheet } from 'react-native';

import { brandColors, layout } from '../styles/theme';
import { useColors } from '../styles/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getPalettes(colors) {
  return {
    primary: { fill: colors.button, label: colors.buttonLabel },
    secondary: { fill: colors.accentSurface, label: colors.accentText },
    neutral: { fill: colors.background, label: colors.textMuted },
    plain: { fill: 'transparent', label: colors.textMuted },
    danger: { fill: colors.dangerSurface, label: colors.danger },
    mint: { fill: brandColors.mint, label: brandColors.onMint },
    glass: { fill: brandColors.glass, label: brandColors.onGradient },
    disabled: { fill: colors.border, label: colors.textMuted },
  };
}

/** The `mint` and `glass` variants are for use on the gradient. */
export function Button({ label, icon, variant = 'primary', isDisabled, isBusy, onPress, style }) {
  const palettes = getPalettes(useColors());
  const palette = palettes[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.fill }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.label} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={palette.label} />}
      <Text variant="label" color={palette.label} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.buttonHeight,
    borderRadius: layout.pillRadius,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
