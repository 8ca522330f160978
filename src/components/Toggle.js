import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'react-native';

import { brandColors, layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;

export function Toggle({ label, isOn, onChange }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }] }),
    [isOn],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  track: { width: 52, height: 32, padding: 3, borderRadius: 16, backgroundColor: colors.switchOff },
  trackOn: { backgroundColor: brandColors.emerald },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: brandColors.onGradient },
}));
