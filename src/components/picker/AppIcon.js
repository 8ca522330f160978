import { Image, StyleSheet, View } from 'react-native';

import { brandColors, monogramColors } from '../../styles/theme';
import { Text } from '../Text';

function chooseMonogramColor(label) {
  const codePointSum = [...label].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return monogramColors[codePointSum % monogramColors.length];
}

export function AppIcon({ app }) {
  if (app.iconUri) return <Image aria-hidden source={{ uri: app.iconUri }} style={styles.icon} />;
  return (
    <View aria-hidden style={[styles.icon, { backgroundColor: chooseMonogramColor(app.label) }]}>
      <Text variant="label" color={brandColors.onGradient} allowFontScaling={false}>
        {[...app.label][0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
