import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeSelectionCounts } from '../../locales/describeSelection';
import { formatCredits, formatDuration, formatNumber } from '../../locales/format';
import { brandColors } from '../../styles/theme';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { GradientCard } from '../GradientCard';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import { MainCardHeader } from './MainCardHeader';

export function BalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balance, unlockPolicy, blockSet, isScreenTimeOff } = useSnapshot();
  const openPicker = () => navigation.navigate('AppPicker');

  function describeBalance() {
    const { affordableMinutes, minutes, cost } = unlockPolicy;
    if (affordableMinutes > 0) {
      return t('home.buys', { duration: formatDuration(affordableMinutes) });
    }
    return t('home.minimumCost', { duration: formatDuration(minutes), cost: formatCredits(cost) });
  }

  function describeLockState() {
    if (isScreenTimeOff) return t('home.blockingOff');
    if (!blockSet) return t('picker.emptyTitle');
    return t('home.locked', { items: describeSelectionCounts(blockSet) });
  }

  return (
    <GradientCard>
      <MainCardHeader title={t('home.balanceTitle')}>
        <Touchable onPress={openPicker} style={styles.pillTarget}>
          <Pill
            tone="glass"
            icon={blockSet && !isScreenTimeOff ? 'lock-closed' : 'lock-open'}
            label={describeLockState()}
          />
        </Touchable>
      </MainCardHeader>
      <Figure
        value={formatNumber(balance)}
        caption={describeBalance()}
        color={brandColors.onGradient}
        captionColor={brandColors.onGradientMuted}
      />
      {!isScreenTimeOff && (
        <Button
          variant="mint"
          icon={blockSet ? 'lock-open' : 'add'}
          label={t(blockSet ? 'home.unlock' : 'home.chooseApps')}
          onPress={blockSet ? () => navigation.navigate('Unlock') : openPicker}
          style={styles.button}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  pillTarget: { flexShrink: 1, paddingVertical: 10, marginVertical: -10 },
  button: { marginTop: 10 },
});
