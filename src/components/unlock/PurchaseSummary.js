import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeUnlockNumber } from '../../locales/describeUnlockPolicy';
import { formatCredits, formatNumber } from '../../locales/format';
import { layout, splitRow } from '../../styles/theme';
import { useIsShortScreen } from '../../styles/useIsShortScreen';
import { useColors } from '../../styles/useTheme';
import { Divider } from '../Card';
import { InsetCard } from '../InsetCard';
import { SegmentedBar } from '../SegmentedBar';
import { Text } from '../Text';

/** Which unlock of the day `quote` is, the total that it would reach, and its cost. */
export function PurchaseSummary({ snapshot: { profile, session, unlockInputs }, quote }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const sectionStyle = isShortScreen ? styles.compactSection : styles.section;
  const { unlocks } = unlockInputs;
  const referenceMinutes = profile.dailyLimitMin ?? profile.dailyUnlockTargetMin;
  const unlockNumber = session ? Math.max(1, unlocks.length) : unlocks.length + 1;
  const segments = [
    ...unlocks.map(({ minutes }) => ({ value: minutes, color: colors.chartSpent })),
    { value: quote.minutes, color: colors.accentFill },
  ];

  return (
    <InsetCard style={isShortScreen && styles.costFirst}>
      <View accessible style={sectionStyle}>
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
        {!isShortScreen && (
          <SegmentedBar
            segments={segments}
            referenceValue={referenceMinutes}
            trackColor={colors.border}
            markColor={colors.text}
          />
        )}
      </View>
      <Divider />
      <View accessible style={[sectionStyle, styles.row]}>
        <Text variant="secondary" color="textMuted">
          {t('unlock.cost')}
        </Text>
        <Cost quote={quote} />
      </View>
    </InsetCard>
  );
}

function Cost({ quote: { cost, missingCredits, remainingBalance } }) {
  if (missingCredits > 0)
    return (
      <Text variant="secondaryLabel" isTabular>
        {formatCredits(cost)}
      </Text>
    );
  return (
    <Text variant="secondary" color="textMuted" isTabular style={styles.cost}>
      <Trans
        i18nKey="unlock.costAndBalance"
        values={{ cost: formatCredits(cost), amount: formatNumber(remainingBalance) }}
        components={{ cost: <Text variant="secondaryLabel" isTabular /> }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  // The end of the card may have to be scrolled into view.
  costFirst: { flexDirection: 'column-reverse' },
  section: { gap: 8, paddingHorizontal: layout.cardPadding, paddingVertical: 12 },
  compactSection: { paddingHorizontal: layout.cardPadding, paddingVertical: 6 },
  row: { ...splitRow, columnGap: 8 },
  cost: { flexShrink: 1 },
});
