import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../context/useAction';
import { describeLockState } from '../../locales/describeLock';
import { reconcileShield } from '../../services/unlock/shieldService';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { ScreenTimeBanner } from '../ScreenTimeBanner';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { needsNewSelection } from './lockPresentation';

/** Says why no time is sold, and offers the action that restores the lock. */
export function UnenforcedLockSheet({ lockState, purchaseError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });

  function openPicker() {
    const isAlreadyOpen = navigation.getState().routes.some(({ name }) => name === 'AppPicker');
    if (isAlreadyOpen) navigation.goBack();
    else navigation.replace('AppPicker');
  }

  const footer = (
    <>
      <ErrorBanner error={error ?? purchaseError} />
      {needsNewSelection(lockState) && <Button label={t('home.chooseApps')} onPress={openPicker} />}
      {lockState.status === 'shieldFailed' && (
        <Button
          label={t('common.retry')}
          isBusy={isPending}
          onPress={() => runAction(reconcileShield)}
        />
      )}
      <Button variant="plain" label={t('limits.notNow')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Sheet title={describeLockState(lockState)} footer={footer}>
      {lockState.status === 'noAccess' ? (
        <ScreenTimeBanner />
      ) : (
        <Text color="textMuted">{t(`unlock.unavailable.${lockState.status}`)}</Text>
      )}
    </Sheet>
  );
}
