import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { useAction } from '../../context/useAction';
import { TextButton } from '../TextButton';

// Fairtime has no terms of its own, so each store's standard terms apply.
const TERMS_URL = Platform.select({
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  default: 'https://play.google.com/about/play-terms/',
});

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAction();
  return (
    <View style={styles.links}>
      <TextButton
        label={t('paywall.termsOfUse')}
        onPress={() => runAction(() => Linking.openURL(TERMS_URL))}
      />
      <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 28,
    marginVertical: -12,
  },
});
