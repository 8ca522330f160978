import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../styles/theme';
import { useColors } from '../styles/useTheme';

/** A whole-number slider. `range` is `{ min, max, step }`; `valueText` is the value in words. */
export function Slider({ label, value, valueText, range, onChange }) {
  const colors = useColors();
  // Writing `value` back to the native slider during a drag makes its thumb jump.
  const [dragStartValue, setDragStartValue] = useState(null);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={dragStartValue ?? value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      tapToSeek
      thumbSize={28}
      thumbTintColor={colors.button}
      minimumTrackTintColor={colors.accentFill}
      maximumTrackTintColor={colors.border}
      onSlidingStart={() => setDragStartValue(value)}
      onValueChange={onChange}
      onSlidingComplete={(finalValue) => {
        onChange(finalValue);
        setDragStartValue(null);
      }}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.touchTarget },
});
