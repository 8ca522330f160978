import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradient, layout } from '../styles/theme';

export function GradientCard({ style, children }) {
  return (
    <LinearGradient
      {...gradient}
      start={{ x: 0.25, y: 0 }}
      end={{ x: 0.85, y: 1.1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: layout.headerRadius, padding: 22, overflow: 'hidden' },
});
