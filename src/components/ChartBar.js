import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../styles/useTheme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 22;
const MAX_BAR_RADIUS = 7;
const MUTED_OPACITY = 0.45;
const CHECK_RADIUS = 9;
const CHECK_PATH = 'M-3.6 0.2 L-1 2.8 L3.8 -2.6';
// A narrower bar has no room for a legible check mark, and gets a dot instead.
const MIN_CHECK_WIDTH = 12;

/** Draws one `bar` of the library's layout. A `value` of `null` is a grey mark. */
export function ChartBar({ bar, value, color, pointsDown, isZeroGood, isMuted }) {
  const colors = useColors();
  const width = Math.min(bar.width, MAX_BAR_WIDTH);
  const centerX = bar.x + bar.width / 2;
  const opacity = isMuted ? MUTED_OPACITY : 1;

  if (value === 0 && isZeroGood) {
    const radius = Math.min(width / 2, CHECK_RADIUS);
    const position = `translate(${centerX} ${bar.baselineY - radius - 2})`;
    return (
      <G testID="chart-check" transform={`${position} scale(${radius / CHECK_RADIUS})`}>
        <CheckMark isLegible={width >= MIN_CHECK_WIDTH} opacity={opacity} />
      </G>
    );
  }

  const height = Math.max(bar.height, MIN_BAR_HEIGHT);
  return (
    <Rect
      x={centerX - width / 2}
      y={pointsDown ? bar.baselineY + 1 : bar.baselineY - height}
      width={width}
      height={height}
      rx={Math.min(width / 2, height / 2, MAX_BAR_RADIUS)}
      fill={value === null ? colors.switchOff : color}
      opacity={value ? opacity : MUTED_OPACITY}
    />
  );
}

function CheckMark({ isLegible, opacity }) {
  const colors = useColors();
  if (!isLegible) return <Circle r={CHECK_RADIUS} fill={colors.accentFill} opacity={opacity} />;
  return (
    <G opacity={opacity}>
      <Circle r={CHECK_RADIUS} fill={colors.accentSurface} />
      <Path
        d={CHECK_PATH}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
