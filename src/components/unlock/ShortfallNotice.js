import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../context/announcements';
import { useSnapshot } from '../../context/SnapshotContext';
import { formatNumber } from '../../locales/format';
import { layout, splitRow } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useHasDraft } from './useHasDraft';

/** Names the missing Credits, with the quickest way to earn them or the time at which more come. */
export function ShortfallNotice({ missingCredits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, onPress } = useSuggestion(missingCredits);
  const shortfall = t('unlock.shortfall', {
    count: missingCredits,
    amount: formatNumber(missingCredits),
  });
  useAnnouncement(shortfall);
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible {...(onPress && { onPress })} style={styles.notice}>
      <Text variant="secondaryLabel" color="warning" style={styles.text}>
        {shortfall}
      </Text>
      <View style={styles.suggestion}>
        <Text
          variant={onPress ? 'secondaryLabel' : 'secondary'}
          color="warning"
          style={styles.text}
        >
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} color="warning" />}
      </View>
    </Container>
  );
}

function useSuggestion(missingCredits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const { breathworkOptions, isTodayOpen, isAtDailyMaximum, rules } = useSnapshot();
  const option = breathworkOptions.find(({ credits }) => credits >= missingCredits);
  if (option) {
    const onPress = () => navigation.navigate('Breathwork', { lengthMin: option.lengthMin });
    return { label: t('unlock.breathe', option), onPress };
  }
  if (!isTodayOpen) return { label: t('unlock.moreOnNewDate') };
  if (isAtDailyMaximum && rules.every(({ state }) => state !== 'active')) {
    return { label: t('unlock.moreAtMidnight') };
  }
  if (hasDraft) return { label: t('unlock.earnLater') };
  const onPress = () => navigation.popTo('Main', { screen: 'Earn' });
  return { label: t('unlock.waysToEarn'), onPress };
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    ...splitRow,
    alignContent: 'center',
    columnGap: 10,
    minHeight: layout.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: colors.warningSurface,
  },
  suggestion: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
}));
