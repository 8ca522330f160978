import { formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const CHANGE_WINDOW_ID = 'changeWindow';

export async function syncChangeWindowNotification({ notifier }, { profile, strictMode }) {
  const { windowState, changeWindow } = strictMode;
  if (!profile.notificationsOn || windowState === 'unrequested') {
    await notifier.cancel(CHANGE_WINDOW_ID);
    return;
  }
  // Android can deliver a notification late, so it stays scheduled once the window is open.
  if (windowState === 'open') return;
  await notifier.schedule({
    id: CHANGE_WINDOW_ID,
    title: i18n.t('strictMode.notification.title'),
    body: i18n.t('strictMode.notification.body', { time: formatTime(changeWindow.endAt) }),
    at: changeWindow.startAt,
    url: 'fairtime://limits',
  });
}
