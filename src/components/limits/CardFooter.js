import { StyleSheet, View } from 'react-native';

import { layout, splitRow } from '../../styles/theme';
import { Text } from '../Text';

/** The last line of a `ListCard`: a `note`, with a text button in `children` opposite. */
export function CardFooter({ note, children }) {
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="textMuted" style={styles.note}>
        {note}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...splitRow, columnGap: 12, paddingHorizontal: layout.cardPadding, paddingVertical: 2 },
  note: { flexShrink: 1, paddingVertical: 8 },
});
