import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { getLocalDate } from '../../domain/dates';
import { formatDate, formatTime } from '../../locales/format';
import { dismissInterruption, reconcileShield } from '../../services/shieldService';
import { Banner } from '../Banner';
import { ScreenTimeBanner } from '../ScreenTimeBanner';
import { LapseBanner } from './LapseBanner';

export function HomeBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { perform } = useAction();
  const snapshot = useSnapshot();
  const { isScreenTimeOff, blockSet, hasLapsed, entitlement, isTodayOpen } = snapshot;
  const { hasShieldFailed, interruptedAt } = snapshot.deviceStatus;

  return (
    <>
      {isScreenTimeOff && <ScreenTimeBanner />}
      {!isScreenTimeOff && blockSet?.needsReselection && (
        <Banner
          title={t('home.banner.reselectTitle')}
          message={t('home.banner.reselectMessage')}
          actions={[{ label: t('picker.choose'), onPress: () => navigation.navigate('AppPicker') }]}
        />
      )}
      {hasShieldFailed && (
        <Banner
          title={t('home.banner.shieldFailedTitle')}
          message={t('home.banner.shieldFailedMessage')}
          actions={[{ label: t('common.retry'), onPress: () => perform(reconcileShield) }]}
        />
      )}
      {interruptedAt !== null && !isScreenTimeOff && !hasShieldFailed && (
        <Banner
          title={t('home.banner.interruptedTitle')}
          message={t('home.banner.interruptedMessage', {
            date: formatDate(getLocalDate(interruptedAt), 'dayMonth'),
            time: formatTime(interruptedAt),
          })}
          actions={[{ label: t('common.dismiss'), onPress: () => dismissInterruption(context) }]}
        />
      )}
      {!isTodayOpen && (
        <Banner title={t('home.banner.closedTitle')} message={t('home.banner.closedMessage')} />
      )}
      {hasLapsed && !entitlement.isLapseAcknowledged && <LapseBanner />}
    </>
  );
}
