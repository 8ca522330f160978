import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { describeMoment } from '../../locales/describeLimits';
import { formatCredits } from '../../locales/format';
import { cancelUnlock } from '../../services/unlock/unlockService';
import { Button } from '../Button';
import { GradientCard } from '../GradientCard';
import { Pill } from '../Pill';
import { Countdown } from './Countdown';
import { LockNowDialog } from './LockNowDialog';
import { MainCardHeader } from './MainCardHeader';
import { TodayUnlocks } from './TodayUnlocks';

export function UnlockedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, balance, today } = useSnapshot();
  const { runAction, isPending } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelSession() {
    setIsConfirming(false);
    runAction(cancelUnlock);
  }

  return (
    <GradientCard>
      <MainCardHeader
        title={t('home.unlockedUntil', { time: describeMoment(session.endAt, today) })}
      >
        <Pill tone="glass" label={formatCredits(balance)} />
      </MainCardHeader>
      <Countdown key={session.endAt} session={session} />
      <View style={styles.buttons}>
        <Button
          variant="glass"
          icon="add"
          label={t('home.addTime')}
          onPress={() => navigation.navigate('Unlock')}
          style={styles.button}
        />
        <Button
          variant="mint"
          icon="lock-closed"
          label={t('home.lockNow')}
          isBusy={isPending}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </View>
      <TodayUnlocks style={styles.unlocks} />
      {isConfirming && (
        <LockNowDialog onConfirm={cancelSession} onCancel={() => setIsConfirming(false)} />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 16 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
  unlocks: { marginTop: 12, marginBottom: -8 },
});
