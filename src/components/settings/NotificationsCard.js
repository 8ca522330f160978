import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useServiceQuery } from '../../context/useServiceQuery';
import { formatMinuteOfDay } from '../../locales/format';
import { REMINDER_HOUR, setReminderOn } from '../../services/earning/reminderService';
import { setNotificationsOn } from '../../services/system/notificationService';
import { Banner, ErrorBanner } from '../Banner';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { Toggle } from '../Toggle';

const loadPermission = ({ notifier }) => notifier.hasPermission();
const openSettings = ({ notifier }) => notifier.openSettings();

/** A card of `children` rows that ends with the notification switches, and their errors. */
export function NotificationsCard({ children }) {
  const { t } = useTranslation();
  const { profile } = useSnapshot();
  const { runAction, error } = useAction({ isErrorInline: true });
  const linkAction = useAction();
  const { data: hasPermission } = useServiceQuery(['notificationPermission'], loadPermission, {
    topics: ['appOpen', 'profile'],
  });
  const wasDenied = error?.code === 'NOTIFICATIONS_DENIED';

  async function switchReminder(context, isOn) {
    if (isOn && !profile.notificationsOn) await setNotificationsOn(context, true);
    await setReminderOn(context, isOn);
  }

  return (
    <>
      <ListCard>
        {children}
        <Row
          icon="notifications"
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          trailing={
            <Toggle
              label={t('settings.notifications')}
              isOn={profile.notificationsOn}
              onChange={(isOn) => runAction((context) => setNotificationsOn(context, isOn))}
            />
          }
        />
        <Row
          icon="moon"
          title={t('reading.reminder.switch')}
          subtitle={t('reading.reminder.switchHint', {
            time: formatMinuteOfDay(REMINDER_HOUR * 60),
          })}
          trailing={
            <Toggle
              label={t('reading.reminder.switch')}
              isOn={profile.notificationsOn && profile.reminderOn}
              onChange={(isOn) => runAction((context) => switchReminder(context, isOn))}
            />
          }
        />
      </ListCard>
      {hasPermission === false && (wasDenied || profile.notificationsOn) && (
        <Banner
          role="alert"
          message={t('errors.NOTIFICATIONS_DENIED')}
          actions={[
            { label: t('common.openSettings'), onPress: () => linkAction.runAction(openSettings) },
          ]}
        />
      )}
      {!wasDenied && <ErrorBanner error={error} />}
    </>
  );
}
