import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: layout.cardRadius, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: layout.cardPadding, gap: 12 },
  divider: { height: 1, marginHorizontal: layout.cardPadding, backgroundColor: colors.border },
}));
