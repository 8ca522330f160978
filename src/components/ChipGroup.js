import { StyleSheet, View } from 'react-native';

export function ChipGroup({ label, role = 'radiogroup', style, children }) {
  return (
    <View role={role} aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
