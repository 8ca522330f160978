import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../styles/theme';
import { createThemedStyles } from '../styles/useTheme';
import { Footer } from './Footer';

/**
 * A full screen that clears the system bars and the keyboard. `toolbar` and `footer` stay in place
 * while `children` scroll. With `isTab`, the tab bar already clears the bottom inset. Without
 * `isScrollable`, the child is a list that scrolls itself.
 */
export function Page({
  toolbar,
  footer,
  isTab,
  isScrollable = true,
  refreshControl,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={{ height: insets.top }} />
      {toolbar}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: layout.pageMargin + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <Footer style={[styles.footer, { paddingBottom: Math.max(bottomInset, 16) }]}>
          {footer}
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: layout.pageMargin },
  footer: { gap: 8, paddingTop: 10 },
}));
