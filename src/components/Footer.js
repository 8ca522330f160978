import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { layout } from '../styles/theme';

const MAX_HEIGHT_FRACTION = 0.6;

/** The actions below a page or a sheet. It scrolls when large text would push them off the screen. */
export function Footer({ style, children }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: layout.pageMargin },
});
