import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** A small icon and a sentence, for a fact that needs less room than a `Banner`. */
export function InlineNote({ icon, text }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="accentText" />
      <Text variant="captionLabel" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
