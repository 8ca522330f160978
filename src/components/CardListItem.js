import { View } from 'react-native';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Divider } from './Card';

/** Draws one row's slice of a `ListCard`, for virtualized lists. */
export function CardListItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: layout.cardRadius, borderTopRightRadius: layout.cardRadius },
  last: { borderBottomLeftRadius: layout.cardRadius, borderBottomRightRadius: layout.cardRadius },
}));
