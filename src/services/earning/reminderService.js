import { i18n } from '../../locales/i18n';

const REMINDER_ID = 'eveningReminder';
const REMINDER_HOUR = 21;

export function syncReminder({ notifier }, { profile, dependsOnDeviceData }) {
  if (!profile.notificationsOn || !dependsOnDeviceData) return notifier.cancel(REMINDER_ID);
  return notifier.scheduleDaily({
    id: REMINDER_ID,
    title: i18n.t('reading.reminderTitle'),
    body: i18n.t('reading.reminderBody'),
    hour: REMINDER_HOUR,
  });
}
