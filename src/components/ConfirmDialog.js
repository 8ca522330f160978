import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Button } from './Button';
import { Text } from './Text';

/** While `isBusy`, the dialog cannot be closed. `children` go between the message and the buttons. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  // A modal stays above every screen, so it would hide an Unlock sheet that the shield opens.
  const isScreenFocused = useIsScreenFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => isBusy || onCancel()}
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
          {children && <View style={styles.message}>{children}</View>}
          <Button
            label={confirmLabel}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          {isBusy ? (
            <View style={styles.busySpacer} />
          ) : (
            <Button label={cancelLabel} variant="plain" onPress={onCancel} />
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

/** Like `useIsFocused`, but also usable outside the navigator, where it returns `true`. */
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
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
  busySpacer: { height: 6 },
  message: { marginBottom: 14 },
}));
