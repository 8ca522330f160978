import { i18n } from '../locales/i18n';

const CHANNEL_ID = 'default';

/** Implements `notifier` with local notifications. `notifications` is expo-notifications. */
export function createNotifier(notifications, { openSettings }) {
  const { AndroidImportance, SchedulableTriggerInputTypes } = notifications;

  async function scheduleWithTrigger({ id, title, body, url }, trigger) {
    await notifications.scheduleNotificationAsync({
      identifier: id,
      // `links` opens `data.url` when the notification is tapped.
      content: { title, body, ...(url && { data: { url } }) },
      trigger: { ...trigger, channelId: CHANNEL_ID },
    });
  }

  return {
    hasPermission: async () => (await notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android shows its prompt only once a channel exists. On iOS this call does nothing.
      await notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('system.notificationChannel'),
        importance: AndroidImportance.DEFAULT,
      });
      return (await notifications.requestPermissionsAsync()).granted;
    },
    schedule: (notification) =>
      scheduleWithTrigger(notification, {
        type: SchedulableTriggerInputTypes.DATE,
        date: notification.at,
      }),
    scheduleDaily: (notification) =>
      scheduleWithTrigger(notification, {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: notification.hour,
        minute: 0,
      }),
    cancel: (id) => notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await notifications.cancelAllScheduledNotificationsAsync();
      await notifications.dismissAllNotificationsAsync();
    },
    openSettings,
  };
}
