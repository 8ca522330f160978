import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a group. `role` is `radio` or `checkbox`. */
export function Chip({ label, icon, role = 'radio', isSelected, isOnSurface, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'buttonLabel' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isOnSurface && styles.onSurface, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={isSelected ? color : 'textMuted'} />}
      <Text variant="secondaryLabel" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    paddingHorizontal: 10,
    borderRadius: layout.pillRadius,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.button },
  label: { flexShrink: 1 },
}));
