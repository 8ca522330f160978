import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';

import { brandColors } from '../styles/theme';
import { useColors } from '../styles/useTheme';

const BAR_HEIGHT = 6;

/** Decorative: the text beside it states the same figures. `markPosition` is from 0 to 1. */
export function ProgressBar({ progress, markPosition, isOnGradient }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={isOnGradient ? brandColors.mint : colors.accentFill}
        unfilledColor={isOnGradient ? brandColors.glass : colors.border}
      />
      {markPosition !== undefined && (
        <View
          style={[
            styles.mark,
            { left: `${markPosition * 100}%`, backgroundColor: colors.textMuted },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 2 },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1 },
});
