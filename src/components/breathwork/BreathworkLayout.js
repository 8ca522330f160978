import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, gradient, layout } from '../../styles/theme';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Toolbar } from '../Toolbar';

const CLOSE_BUTTON_PROPS = { fill: brandColors.glass, color: brandColors.onGradient };

/** The frame of every breathwork stage: the `orb`, a title and a message, then `children`. */
export function BreathworkLayout({ badge, orb, title, message, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient {...gradient} style={[styles.page, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Toolbar isModal buttonProps={CLOSE_BUTTON_PROPS}>
        {badge && <Pill tone="glass" label={badge} />}
      </Toolbar>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 20 }]}
      >
        {orb}
        <View style={styles.texts}>
          <Text variant="title" role="heading" color={brandColors.onGradient} isCentered>
            {title}
          </Text>
          <Text color={brandColors.onGradientMuted} isCentered>
            {message}
          </Text>
        </View>
        <View style={styles.controls}>{children}</View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: layout.pageMargin },
  texts: { gap: 4 },
  controls: { minHeight: 120, justifyContent: 'flex-end', gap: 12 },
});
