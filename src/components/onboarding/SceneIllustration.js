import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { brandColors } from '../../styles/theme';
import { GradientCard } from '../GradientCard';

const { mint, emerald, navy, glass, onGradient } = brandColors;

const TILE_POSITIONS = [0, 1, 2, 3].flatMap((row) =>
  [0, 1, 2].map((column) => ({ x: 92 + column * 34, y: 48 + row * 34 })),
);
const LOCKED_TILE_INDEXES = [1, 3, 8];
const BAR_HEIGHTS = [34, 52, 44, 74, 96];

function Padlock({ x, y, scale, color, isOpen }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d={isOpen ? 'M-8 -3v-8a8 8 0 0 1 15.5 -2.8' : 'M-8 -3v-6a8 8 0 0 1 16 0v6'}
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={-14} y={-4} width={28} height={23} rx={6} fill={color} />
    </G>
  );
}

function BackgroundCircles() {
  return (
    <G fill={mint}>
      <Circle cx={140} cy={120} r={112} opacity={0.06} />
      <Circle cx={140} cy={120} r={84} opacity={0.1} />
    </G>
  );
}

const SCENES = {
  lock: (
    <G>
      <BackgroundCircles />
      <Rect
        x={76}
        y={12}
        width={128}
        height={216}
        rx={26}
        fill={navy}
        stroke={glass}
        strokeWidth={3}
      />
      <Rect x={124} y={24} width={32} height={7} rx={3.5} fill={glass} />
      {TILE_POSITIONS.map(({ x, y }, index) => {
        const isLocked = LOCKED_TILE_INDEXES.includes(index);
        return (
          <G key={index}>
            <Rect x={x} y={y} width={28} height={28} rx={8} fill={isLocked ? emerald : glass} />
            {isLocked && <Padlock x={x + 14} y={y + 13.5} scale={0.42} color={navy} />}
          </G>
        );
      })}
      <Circle cx={202} cy={182} r={36} fill={mint} />
      <Padlock x={202} y={181} scale={1.05} color={navy} />
    </G>
  ),
  earn: (
    <G>
      <BackgroundCircles />
      <Rect
        x={44}
        y={52}
        width={176}
        height={148}
        rx={24}
        fill={navy}
        stroke={glass}
        strokeWidth={3}
      />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={66 + index * 28}
          y={180 - height}
          width={18}
          height={height}
          rx={9}
          fill={mint}
          opacity={0.3 + index * 0.175}
        />
      ))}
      <Path
        d="M62 112h140"
        stroke={onGradient}
        strokeWidth={1.5}
        strokeDasharray="4 6"
        opacity={0.6}
      />
      <Circle cx={220} cy={56} r={32} fill={mint} />
      <Path d="M220 43v26M207 56h26" stroke={navy} strokeWidth={6} strokeLinecap="round" />
    </G>
  ),
  spend: (
    <G fill="none" strokeWidth={14} strokeLinecap="round">
      <Circle cx={140} cy={120} r={112} fill={mint} opacity={0.06} />
      <Circle cx={140} cy={120} r={80} fill={navy} />
      <Circle cx={140} cy={120} r={80} stroke={glass} />
      <Path d="M140 40a80 80 0 1 1 -69.3 120" stroke={mint} />
      <Circle cx={70.7} cy={160} r={15} fill={onGradient} />
      <Padlock x={140} y={120} scale={1.8} color={mint} isOpen />
    </G>
  ),
  screenTime: (
    <G>
      <BackgroundCircles />
      <Path d="M140 48l58 21v48c0 38 -25 63 -58 77c-33 -14 -58 -39 -58 -77v-48z" fill={mint} />
      <Padlock x={140} y={116} scale={1.4} color={navy} />
    </G>
  ),
  health: (
    <G>
      <BackgroundCircles />
      <Path
        d="M140 182c-42 -28 -66 -52 -66 -80a35 35 0 0 1 66 -16a35 35 0 0 1 66 16c0 28 -24 52 -66 80z"
        fill={mint}
      />
      <Path
        d="M96 122h22l10 -20l16 40l11 -20h29"
        stroke={navy}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  ),
};

/** The large picture of an onboarding step. It takes the height that the step's text leaves. */
export function SceneIllustration({ name }) {
  return (
    <GradientCard style={styles.card}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 280 240">
          {SCENES[name]}
        </Svg>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 150, maxHeight: 460, marginTop: 4, marginBottom: 8 },
  drawing: { position: 'absolute', inset: 16 },
});
