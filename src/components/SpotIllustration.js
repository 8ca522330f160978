import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsShortScreen } from '../styles/useIsShortScreen';
import { useColors } from '../styles/useTheme';

const SHORT_SCREEN_SCALE = 0.7;

const DRAWINGS = {
  apps: ({ accentFill, border, chartSpent }) => (
    <G>
      <Rect x={70} y={44} width={26} height={26} rx={8} fill={accentFill} />
      <Rect x={104} y={44} width={26} height={26} rx={8} fill={border} />
      <Rect x={70} y={78} width={26} height={26} rx={8} fill={border} />
      <Path d="M117 81v20M107 91h20" stroke={chartSpent} strokeWidth={5} strokeLinecap="round" />
    </G>
  ),
  rules: ({ accentFill, border, chartSpent }) => (
    <G strokeWidth={6} strokeLinecap="round">
      <Path d="M68 52h64M68 74h64M68 96h64" stroke={border} />
      <Path d="M68 52h44M68 74h14M68 96h32" stroke={accentFill} />
      <Circle cx={112} cy={52} r={8} fill={chartSpent} />
      <Circle cx={84} cy={74} r={8} fill={chartSpent} />
      <Circle cx={102} cy={96} r={8} fill={chartSpent} />
    </G>
  ),
  chart: ({ accentFill, border, chartSpent }) => (
    <G strokeWidth={11} strokeLinecap="round">
      <Path d="M73 100V86M91 100V72" stroke={border} />
      <Path d="M109 100V78" stroke={chartSpent} />
      <Path d="M127 100V48" stroke={accentFill} />
    </G>
  ),
  error: ({ accentFill, chartSpent }) => (
    <G>
      <Circle cx={100} cy={74} r={28} stroke={accentFill} strokeWidth={6} fill="none" />
      <Path d="M100 60v16" stroke={chartSpent} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={100} cy={88} r={3.5} fill={chartSpent} />
    </G>
  ),
};

/** The small picture of an empty or error state. `name` is a key of `DRAWINGS`. */
export function SpotIllustration({ name }) {
  const colors = useColors();
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={152 * scale} viewBox="0 0 200 152">
        <Circle cx={100} cy={74} r={72} fill={colors.accentSurface} />
        <Circle cx={22} cy={112} r={6} fill={colors.accentFill} opacity={0.45} />
        <Circle cx={180} cy={34} r={9} fill={colors.accentFill} opacity={0.25} />
        <Rect x={52} y={26} width={96} height={96} rx={24} fill={colors.surface} />
        {DRAWINGS[name](colors)}
      </Svg>
    </View>
  );
}
