import { StyleSheet } from 'react-native';

import { layout } from '../styles/theme';
import { useColors } from '../styles/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `fill` and `color` are theme tokens or colour values. A stepper is `isRepeatable`. */
export function IconButton({
  icon,
  label,
  fill = 'surface',
  color = 'text',
  isDisabled,
  isRepeatable,
  onPress,
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill] ?? fill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
