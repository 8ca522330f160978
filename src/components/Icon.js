import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../styles/useTheme';

/** A decorative Ionicon. `color` is a theme token or a colour value. */
export function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
}
