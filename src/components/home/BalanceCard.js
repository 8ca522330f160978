import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeLockState } from '../../locales/describeLock';
import { describeBalance } from '../../locales/describeUnlockPolicy';
import { formatNumber } from '../../locales/format';
import { brandColors } from '../../styles/theme';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { GradientCard } from '../GradientCard';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import { LIMIT_ICONS, needsNewSelection } from '../unlock/lockPresentation';
import { MainCardHeader } from './MainCardHeader';
import { TodayUnlocks } from './TodayUnlocks';

export function BalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balance, unlockPolicy, lockState } = useSnapshot();
  const isEnforced = lockState.status === 'enforced';
  const openPicker = () => navigation.navigate('AppPicker');

  return (
    <GradientCard>
      <MainCardHeader title={t('home.balanceTitle')}>
        <Touchable onPress={openPicker} style={styles.pillTarget}>
          <Pill
            tone="glass"
            icon={isEnforced ? 'lock-closed' : 'lock-open'}
            label={describeLockState(lockState)}
          />
        </Touchable>
      </MainCardHeader>
      <Figure
        value={formatNumber(balance)}
        caption={describeBalance(unlockPolicy, lockState)}
        color={brandColors.onGradient}
        captionColor={brandColors.onGradientMuted}
      />
      {isEnforced && (
        <>
          <TodayUnlocks />
          <UnlockButton unlockPolicy={unlockPolicy} />
        </>
      )}
      {needsNewSelection(lockState) && (
        <Button
          variant="mint"
          icon="add"
          label={t('home.chooseApps')}
          onPress={openPicker}
          style={styles.button}
        />
      )}
    </GradientCard>
  );
}

/** While a limit allows no purchase, the button names it, and the sheet explains it. */
function UnlockButton({ unlockPolicy: { maxMinutes, limitCode } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appearance =
    maxMinutes > 0
      ? { variant: 'mint', icon: 'lock-open', label: t('home.unlock') }
      : { variant: 'glass', icon: LIMIT_ICONS[limitCode], label: t(`home.limited.${limitCode}`) };
  return (
    <Button {...appearance} onPress={() => navigation.navigate('Unlock')} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  pillTarget: { flexShrink: 1, paddingVertical: 10, marginVertical: -10 },
  button: { marginTop: 10 },
});
