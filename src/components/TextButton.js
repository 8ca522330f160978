import { StyleSheet } from 'react-native';

import { layout } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({ label, color = 'accentText', isUnderlined, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="secondaryLabel" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
