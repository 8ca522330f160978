import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const MAX_FULL_SIZE_LENGTH = 5;

/** A screen's main number with its `caption` on the same baseline. A centred one follows a slider. */
export function Figure({ value, caption, color, captionColor = 'textMuted', isCentered }) {
  return (
    <View accessible style={[styles.row, isCentered && styles.centered]}>
      <Text
        variant="figure"
        color={color}
        isTabular={isCentered}
        style={value.length > MAX_FULL_SIZE_LENGTH && styles.compact}
      >
        {value}
      </Text>
      <Text variant="secondary" color={captionColor} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  centered: { justifyContent: 'center', columnGap: 6 },
  compact: { fontSize: 54, lineHeight: 70 },
  caption: { flexShrink: 1 },
});
