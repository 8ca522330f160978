import { Text as NativeText, StyleSheet } from 'react-native';

import { typography } from '../styles/theme';
import { useColors } from '../styles/useTheme';

// Display sizes are already large, so they grow less than body text does.
const MAX_FONT_SCALE_BY_VARIANT = { figure: 1, title: 1.3, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`; `color` is a theme token or a colour value. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color] ?? color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
