import { StyleSheet, View } from 'react-native';

import { useColors } from '../styles/useTheme';
import { Icon } from './Icon';

const TOKENS_BY_TONE = {
  accent: { fill: 'accentSurface', icon: 'accentText' },
  neutral: { fill: 'background', icon: 'textMuted' },
  danger: { fill: 'dangerSurface', icon: 'danger' },
};

export function IconTile({ icon, tone = 'accent' }) {
  const colors = useColors();
  const tokens = TOKENS_BY_TONE[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[tokens.fill] }]}>
      <Icon name={icon} color={tokens.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
