import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { brandColors, layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_VIEWS = {
  message: ({ text1, props, hide, isVisible }) =>
    isVisible && <ToastView message={text1} {...props} onHide={hide} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_VIEWS} topOffset={insets.top + 8} />;
}

function ToastView({ message, icon, action, onHide }) {
  const styles = useStyles();

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Icon name={icon} color={brandColors.mint} />
      <Text variant="secondaryLabel" color={brandColors.onGradient} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text variant="secondaryLabel" color={brandColors.mint}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '90%',
    minHeight: 48,
    paddingHorizontal: 18,
    borderRadius: 24,
    backgroundColor: colors.toast,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    paddingLeft: 8,
    justifyContent: 'center',
  },
}));
