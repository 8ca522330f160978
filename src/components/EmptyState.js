import { StyleSheet, View } from 'react-native';

import { SpotIllustration } from './SpotIllustration';
import { Text } from './Text';

export function EmptyState({ illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 12 },
  actions: { alignSelf: 'stretch', gap: 4, marginTop: 14 },
});
