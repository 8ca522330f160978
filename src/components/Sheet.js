import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Text } from './Text';

/** The content of a sheet route. The navigator supplies the scrim and swipe to dismiss. */
export function Sheet({ title, subtitle, trailing, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.backdrop, { minHeight: insets.top + layout.touchTarget }]}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={() => navigation.goBack()}
        style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 16) }]}
      >
        <View style={styles.handle} />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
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
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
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
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  content: { gap: 14, paddingHorizontal: layout.pageMargin, paddingTop: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  footer: { gap: 12, paddingTop: 14, paddingHorizontal: layout.pageMargin },
}));
