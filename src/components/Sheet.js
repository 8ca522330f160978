import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { acceptPress } from './doubleTap';
import { Footer } from './Footer';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** The content of a sheet route. Only its handle drags it, never a slider or scrolling. */
export function Sheet({ title, subtitle, trailing, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheetHandle')
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) navigation.goBack();
    })
    // A form with changes refuses to close, and then returns to its position.
    .onFinalize(() => navigation.isFocused() && dragOffset.set(withTiming(0)));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={(event) => acceptPress(event, false) && navigation.goBack()}
        style={[styles.backdrop, { minHeight: insets.top + layout.touchTarget }]}
      />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={() => navigation.goBack()}
        style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 16) }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View testID="sheet-handle" collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {title && (
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" color="textMuted" numberOfLines={3}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {trailing}
            </View>
          )}
          {children}
        </ScrollView>
        <Footer style={styles.footer}>{footer}</Footer>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: layout.headerRadius,
    borderTopRightRadius: layout.headerRadius,
    backgroundColor: colors.surface,
  },
  // The area overlaps the title's top margin, to be high enough for a thumb.
  handleArea: {
    zIndex: 1,
    height: layout.touchTarget,
    marginBottom: -19,
    paddingTop: 10,
    alignItems: 'center',
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { gap: 14, paddingHorizontal: layout.pageMargin, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  footer: { gap: 12, paddingTop: 14 },
}));
