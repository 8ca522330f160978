import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { LinearGradient } from 'expo-linear-gradient';

import { brandColors } from '../../styles/theme';

const EXHALED_SCALE = 0.62;
const EXHALED_OPACITY = 0.45;
const ORB_COLORS = [brandColors.paleMint, brandColors.mint, brandColors.emerald];

/**
 * Grows and shrinks with `phase`, on the UI thread; without a phase it rests. Under Reduce Motion it
 * keeps its size and changes brightness instead.
 */
export function BreathOrb({ phase, children }) {
  const isMotionReduced = useReducedMotion();
  const inhaleProgress = useSharedValue(phase ? 0 : 1);

  useEffect(() => {
    if (!phase) return;
    const timing = { duration: phase.durationMs, easing: Easing.inOut(Easing.sin) };
    inhaleProgress.set(withTiming(phase.name === 'inhale' ? 1 : 0, timing));
  }, [phase, inhaleProgress]);

  const animatedStyle = useAnimatedStyle(() => {
    const interpolateFrom = (start) => start + (1 - start) * inhaleProgress.get();
    return isMotionReduced
      ? { opacity: interpolateFrom(EXHALED_OPACITY) }
      : { transform: [{ scale: interpolateFrom(EXHALED_SCALE) }] };
  });

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.square}>
        <View style={[styles.circle, styles.outerRing]} />
        <Animated.View testID="breath-orb" style={[StyleSheet.absoluteFill, animatedStyle]}>
          <View style={[styles.circle, styles.innerRing]} />
          <LinearGradient
            colors={ORB_COLORS}
            start={{ x: 0.2, y: 0 }}
            end={{ x: 0.8, y: 1 }}
            style={[styles.circle, styles.core]}
          >
            {children}
          </LinearGradient>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexBasis: 150, alignItems: 'center', justifyContent: 'center' },
  square: { flex: 1, maxHeight: 280, aspectRatio: 1 },
  circle: { position: 'absolute', borderRadius: 999 },
  outerRing: { inset: 0, backgroundColor: brandColors.mint, opacity: 0.1 },
  innerRing: { inset: '9%', backgroundColor: brandColors.mint, opacity: 0.18 },
  core: { inset: '21%', alignItems: 'center', justifyContent: 'center' },
});
