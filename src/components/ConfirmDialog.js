import { Modal, ScrollView, View } from 'react-native';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Button } from './Button';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 60,
    backgroundColor: colors.scrim,
  },
  dialog: { flexGrow: 0, borderRadius: layout.headerRadius, backgroundColor: colors.surface },
  content: { gap: 6, padding: 24, paddingBottom: 12 },
  message: { marginBottom: 14 },
}));
