import { View } from 'react-native';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';

/** A card inside a sheet, where a card in the surface colour would not show. */
export function InsetCard({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: layout.cardRadius, backgroundColor: colors.background },
}));
