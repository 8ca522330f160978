import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../styles/theme';
import { IconButton } from './IconButton';

/** The back button of a page, or the close button of a modal, with `children` opposite. */
export function Toolbar({ isModal, onBack, buttonProps, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
        {...buttonProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: layout.pageMargin,
    paddingTop: 12,
    paddingBottom: 8,
  },
});
