import { i18n } from '../../locales/i18n';
import { updateProfile } from '../../models/profileModel';

export const REMINDER_HOUR = 21;

const REMINDER_ID = 'eveningReminder';

export function setReminderOn({ database }, reminderOn) {
  return database.write((connection) => updateProfile(connection, { reminderOn }));
}

export function syncReminder({ notifier }, { profile, earningSources, readingBySourceId }) {
  if (!profile.notificationsOn || !profile.reminderOn) return notifier.cancel(REMINDER_ID);
  const needsOpen = earningSources.some(({ id }) => readingBySourceId[id].backgroundError);
  return notifier.scheduleDaily({
    id: REMINDER_ID,
    title: i18n.t('reading.reminder.title'),
    body: i18n.t(needsOpen ? 'reading.reminder.bodyBeforeMidnight' : 'reading.reminder.body'),
    hour: REMINDER_HOUR,
  });
}
