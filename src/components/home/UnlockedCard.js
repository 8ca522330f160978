import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { MINUTE_MS } from '../../domain/dates';
import { formatCredits, formatDuration, formatTime } from '../../locales/format';
import { getRemainingMs } from '../../services/system/clock';
import { cancelUnlock } from '../../services/unlock/unlockService';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { GradientCard } from '../GradientCard';
import { Pill } from '../Pill';
import { Countdown } from './Countdown';
import { MainCardHeader } from './MainCardHeader';

export function UnlockedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const { session, balance } = useSnapshot();
  const { runAction, isPending } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelSession() {
    setIsConfirming(false);
    runAction(cancelUnlock);
  }

  return (
    <GradientCard>
      <MainCardHeader title={t('home.unlockedUntil', { time: formatTime(session.endAt) })}>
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
      {isConfirming && (
        <ConfirmDialog
          title={t('home.lockDialog.title')}
          message={t('home.lockDialog.message', {
            duration: formatDuration(Math.ceil(getRemainingMs(clock, session) / MINUTE_MS)),
          })}
          confirmLabel={t('home.lockDialog.confirm')}
          cancelLabel={t('home.lockDialog.cancel')}
          onConfirm={cancelSession}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 16 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
