import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../styles/useTheme';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const WIDTH = 280;
const HEIGHT = 128;
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 };
const RING_RADIUS = 60;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const STARS = [
  { cx: 14, cy: 30, r: 1.8 },
  { cx: 58, cy: 76, r: 1.2 },
  { cx: 90, cy: 18, r: 1.2 },
  { cx: 198, cy: 96, r: 1.2 },
  { cx: 234, cy: 26, r: 1.4 },
  { cx: 268, cy: 70, r: 2 },
];

/**
 * A sheet whose primary action is leaving. `emblem` sits in the centre of the illustration, inside
 * a ring that shows `progress` (0 to 1) when that is given. `children` follow "Not now".
 */
export function RefusalLayout({ emblem, progress, title, message, error, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('limits.notNow')} onPress={() => navigation.goBack()} />
      <View>{children}</View>
    </>
  );
  return (
    <Sheet footer={footer}>
      <View style={styles.illustration}>
        <View aria-hidden style={styles.backdrop}>
          <Backdrop progress={progress} />
        </View>
        {emblem}
      </View>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
    </Sheet>
  );
}

function Backdrop({ progress }) {
  const { accentFill } = useColors();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Circle {...CENTER} r={RING_RADIUS + 2} fill={accentFill} opacity={0.08} />
      <Circle {...CENTER} r={46} fill={accentFill} opacity={0.13} />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={accentFill} opacity={0.7} />
      ))}
      {progress > 0 && (
        <Circle
          {...CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={accentFill}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={`${progress * RING_LENGTH} ${RING_LENGTH}`}
          transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  illustration: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute' },
  texts: { gap: 8, marginBottom: 4 },
});
