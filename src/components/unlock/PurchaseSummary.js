import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeUnlockNumber } from '../../locales/describeUnlockPolicy';
import { formatCredits, formatNumber } from '../../locales/format';
import { layout, splitRow } from '../../styles/theme';
import { useColors } from '../../styles/useTheme';
import { Divider } from '../Card';
import { InsetCard } from '../InsetCard';
import { SegmentedBar } from '../SegmentedBar';
import { Text } from '../Text';

// On a shorter screen the end of this card has to be scrolled into view, so the cost comes first.
const MIN_UNSCROLLED_HEIGHT = 640;

/** Which unlock of the day `quote` is, the total that it would reach, and its cost. */
export function PurchaseSummary({ snapshot: { profile, session, unlockInputs }, quote }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortScreen = useWindowDimensions().height < MIN_UNSCROLLED_HEIGHT;
  const { unlocks } = unlockInputs;
  const referenceMinutes = profile.dailyLimitMin ?? profile.dailyUnlockTargetMin;
  const unlockNumber = session ? Math.max(1, unlocks.length) : unlocks.length + 1;
  const segments = [
    ...unlocks.map(({ minutes }) => ({ value: minutes, color: colors.chartSpent })),
    { value: quote.minutes, color: colors.accentFill },
  ];

  return (
    <InsetCard style={isShortScreen && styles.costFirst}>
      <View accessible style={styles.section}>
        <View style={styles.row}>
          <Text variant="secondary" color="textMuted">
            {describeUnlockNumber(unlockNumber)}
          </Text>
          <Text variant="secondaryLabel" isTabular>
            {t('unlock.total', {
              minutes: formatNumber(quote.unlockedMinutes + quote.minutes),
              total: formatNumber(referenceMinutes),
            })}
          </Text>
        </View>
        <SegmentedBar
          segments={segments}
          referenceValue={referenceMinutes}
          trackColor={colors.border}
          markColor={colors.text}
        />
      </View>
      <Divider />
      <View accessible style={[styles.section, styles.row]}>
        <Text variant="secondary" color="textMuted">
          {t('unlock.cost')}
        </Text>
        <View style={styles.amounts}>
          <Text variant="secondaryLabel" isTabular>
            {formatCredits(quote.cost)}
          </Text>
          {quote.missingCredits === 0 && (
            <Text variant="secondary" color="textMuted" isTabular>
              {t('unlock.balanceAfter', { amount: formatNumber(quote.remainingBalance) })}
            </Text>
          )}
        </View>
      </View>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  costFirst: { flexDirection: 'column-reverse' },
  section: { gap: 8, paddingHorizontal: layout.cardPadding, paddingVertical: 12 },
  row: { ...splitRow, columnGap: 8 },
  amounts: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: 4 },
});
