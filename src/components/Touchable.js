import { Pressable, StyleSheet } from 'react-native';

import { acceptPress } from './doubleTap';

const REPEATABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** A button that dims while it is pressed, and ignores the second tap of a double tap. */
export function Touchable({
  role = 'button',
  isRepeatable = REPEATABLE_ROLES.includes(role),
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      onPress={(event) => (acceptPress(event, isRepeatable) ? onPress?.(event) : undefined)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
