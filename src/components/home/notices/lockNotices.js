import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import { getLocalDate } from '../../../domain/dates';
import { formatDate, formatSentences, formatTime } from '../../../locales/format';
import { dismissNotice } from '../../../services/system/noticeService';
import { setNotificationsOn } from '../../../services/system/notificationService';
import { dismissInterruption, reconcileShield } from '../../../services/unlock/shieldService';
import { Banner } from '../../Banner';
import { ScreenTimeBanner } from '../../ScreenTimeBanner';

const NOTIFICATION_OFFER_ID = 'notificationOffer';

const hasLockStatus = (status) => (snapshot) => snapshot.lockState.status === status;

export const LOCK_FAULT_NOTICES = [
  { isDue: hasLockStatus('noAccess'), Notice: ScreenTimeBanner },
  { isDue: hasLockStatus('selectionVoided'), Notice: ReselectionNotice },
  { isDue: hasLockStatus('appsUninstalled'), Notice: UninstalledAppsNotice },
  { isDue: hasLockStatus('shieldFailed'), Notice: ShieldFailureNotice },
  {
    isDue: ({ deviceStatus }) => deviceStatus.enforcement?.coverFailure,
    Notice: CoverFailureNotice,
  },
  { isDue: ({ blockSet }) => blockSet?.interruptedAt, Notice: InterruptionNotice },
];

export const LOCK_OFFER_NOTICES = [{ isDue: isNotificationOfferDue, Notice: NotificationOffer }];

function isNotificationOfferDue({ isFirstUnlock, profile, dismissalDates }) {
  return isFirstUnlock && !profile.notificationsOn && !dismissalDates[NOTIFICATION_OFFER_ID];
}

function ReselectionNotice() {
  const { t } = useTranslation();
  return (
    <Banner title={t('lock.banner.reselectTitle')} message={t('lock.banner.reselectMessage')} />
  );
}

function UninstalledAppsNotice() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      title={t('lock.banner.uninstalledTitle')}
      message={t('lock.banner.uninstalledMessage')}
    />
  );
}

function ShieldFailureNotice() {
  const { t } = useTranslation();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  return (
    <Banner
      role={error ? 'alert' : undefined}
      title={t('lock.banner.shieldFailedTitle')}
      message={t(error ? 'lock.banner.shieldFailedAgain' : 'lock.banner.shieldFailedMessage')}
      actions={[
        {
          label: t(isPending ? 'lock.banner.retrying' : 'common.retry'),
          onPress: () => runAction(reconcileShield),
        },
      ]}
    />
  );
}

function CoverFailureNotice() {
  const { t } = useTranslation();
  const { coverFailure } = useSnapshot().deviceStatus.enforcement;
  const { runAction } = useAction();
  const openSettings = ({ screenTime }) => screenTime.openSettings(coverFailure);
  return (
    <Banner
      title={t('lock.banner.coverFailedTitle')}
      message={t(`lock.banner.coverFailed.${coverFailure}`)}
      actions={[{ label: t('common.openSettings'), onPress: () => runAction(openSettings) }]}
    />
  );
}

function InterruptionNotice() {
  const { t } = useTranslation();
  const { blockSet, deviceStatus } = useSnapshot();
  const { runAction } = useAction();
  const isBatteryOptimized = deviceStatus.enforcement?.isBatteryOptimized;
  const batteryAction = {
    label: t('lock.battery.action'),
    onPress: () => runAction(({ screenTime }) => screenTime.openSettings('battery')),
  };
  const messageKey = isBatteryOptimized ? 'interruptedByBattery' : 'interruptedMessage';
  return (
    <Banner
      title={t('lock.banner.interruptedTitle')}
      message={t(`lock.banner.${messageKey}`, {
        date: formatDate(getLocalDate(blockSet.interruptedAt), 'dayMonth'),
        time: formatTime(blockSet.interruptedAt),
      })}
      actions={isBatteryOptimized ? [batteryAction] : []}
      onDismiss={() => runAction(dismissInterruption)}
    />
  );
}

function NotificationOffer() {
  const { t } = useTranslation();
  const { reminderOn } = useSnapshot().profile;
  const { runAction } = useAction();
  const sentences = [t('lock.notificationOffer.message')];
  if (reminderOn) sentences.push(t('lock.notificationOffer.reminder'));
  const dismissOffer = (context) => dismissNotice(context, NOTIFICATION_OFFER_ID);
  const acceptOffer = (context) =>
    setNotificationsOn(context, true).finally(() => dismissOffer(context));
  return (
    <Banner
      tone="info"
      icon="notifications"
      title={t('lock.notificationOffer.title')}
      message={formatSentences(sentences)}
      actions={[
        { label: t('lock.notificationOffer.accept'), onPress: () => runAction(acceptOffer) },
      ]}
      onDismiss={() => runAction(dismissOffer)}
    />
  );
}
