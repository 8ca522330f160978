import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { formatNumber } from '../../locales/format';
import { splitRow } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../../context/announcements';

/** Names the missing Credits, and the shortest breathwork that covers them or else the way to Earn. */
export function ShortfallNotice({ missingCredits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const option = useSnapshot().breathworkOptions.find(({ credits }) => credits >= missingCredits);
  const shortfall = t('unlock.shortfall', {
    count: missingCredits,
    amount: formatNumber(missingCredits),
  });
  useAnnouncement(shortfall);

  function openEarningRoute() {
    if (option) navigation.navigate('Breathwork', { lengthMin: option.lengthMin });
    else navigation.popTo('Main', { screen: 'Earn' });
  }

  return (
    <Touchable onPress={openEarningRoute} style={styles.notice}>
      <Text variant="secondaryLabel" color="warning" style={styles.text}>
        {shortfall}
      </Text>
      <View style={styles.suggestion}>
        <Text variant="secondaryLabel" color="warning" style={styles.text}>
          {option ? t('unlock.breathe', option) : t('unlock.waysToEarn')}
        </Text>
        <Icon name="chevron-forward" size={14} color="warning" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    ...splitRow,
    columnGap: 10,
    padding: 14,
    borderRadius: 14,
    backgroundColor: colors.warningSurface,
  },
  suggestion: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
}));
