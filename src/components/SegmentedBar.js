import { StyleSheet, View } from 'react-native';

const BAR_HEIGHT = 6;

/**
 * Draws `segments` of `{ value, color }` in a row against `referenceValue`, which gets a mark once
 * they exceed it. Decorative: the text beside it states the same figures.
 */
export function SegmentedBar({ segments, referenceValue, trackColor, markColor }) {
  const totalValue = segments.reduce((total, { value }) => total + value, 0);
  const toPercent = (value) => `${(100 * value) / Math.max(totalValue, referenceValue)}%`;
  const visibleSegments = segments.filter(({ value }) => value > 0);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      {visibleSegments.map(({ value, color }, index) => (
        <View key={index} style={{ width: toPercent(value) }}>
          <View style={[styles.segment, index > 0 && styles.gap, { backgroundColor: color }]} />
        </View>
      ))}
      {totalValue > referenceValue && (
        <View
          style={[styles.mark, { left: toPercent(referenceValue), backgroundColor: markColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  segment: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  gap: { marginLeft: 3 },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, borderRadius: 1 },
});
