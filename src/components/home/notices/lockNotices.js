import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../../context/ServiceContext';
import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import { getLocalDate } from '../../../domain/dates';
import { formatDate, formatTime } from '../../../locales/format';
import { dismissInterruption, reconcileShield } from '../../../services/unlock/shieldService';
import { Banner } from '../../Banner';
import { ScreenTimeBanner } from '../../ScreenTimeBanner';

export const LOCK_FAULT_NOTICES = [
  { isDue: ({ isScreenTimeOff }) => isScreenTimeOff, Notice: ScreenTimeBanner },
  { isDue: ({ blockSet }) => blockSet?.needsReselection, Notice: ReselectionNotice },
  { isDue: ({ deviceStatus }) => deviceStatus.hasShieldFailed, Notice: ShieldFailureNotice },
  { isDue: ({ blockSet }) => blockSet?.interruptedAt, Notice: InterruptionNotice },
];

export const LOCK_OFFER_NOTICES = [];

function ReselectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      title={t('lock.banner.reselectTitle')}
      message={t('lock.banner.reselectMessage')}
      actions={[{ label: t('picker.choose'), onPress: () => navigation.navigate('AppPicker') }]}
    />
  );
}

function ShieldFailureNotice() {
  const { t } = useTranslation();
  const { runAction } = useAction();
  return (
    <Banner
      title={t('lock.banner.shieldFailedTitle')}
      message={t('lock.banner.shieldFailedMessage')}
      actions={[{ label: t('common.retry'), onPress: () => runAction(reconcileShield) }]}
    />
  );
}

function InterruptionNotice() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { interruptedAt } = useSnapshot().blockSet;
  return (
    <Banner
      title={t('lock.banner.interruptedTitle')}
      message={t('lock.banner.interruptedMessage', {
        date: formatDate(getLocalDate(interruptedAt), 'dayMonth'),
        time: formatTime(interruptedAt),
      })}
      actions={[{ label: t('common.dismiss'), onPress: () => dismissInterruption(context) }]}
    />
  );
}
