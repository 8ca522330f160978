import { getTrustedNowMs } from '../../domain/trustedTime';
import { formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { readClocks } from '../system/clock';

const CHANGE_WINDOW_ID = 'changeWindow';

export async function syncChangeWindowNotification({ notifier, clock }, snapshot) {
  const { profile, strictMode, clockAnchor } = snapshot;
  const { windowState, changeWindow } = strictMode;
  if (!profile.notificationsOn || windowState === 'unrequested') {
    await notifier.cancel(CHANGE_WINDOW_ID);
    return;
  }
  // Android can deliver a notification late, so it stays scheduled once the window is open.
  if (windowState === 'open') return;
  // The system schedules by the wall clock, and the window follows the trusted one.
  const clocks = readClocks(clock);
  const clockErrorMs = clocks.nowMs - getTrustedNowMs(clockAnchor, clocks);
  await notifier.schedule({
    id: CHANGE_WINDOW_ID,
    title: i18n.t('strictMode.notification.title'),
    body: i18n.t('strictMode.notification.body', {
      time: formatTime(changeWindow.endAt + clockErrorMs),
    }),
    at: changeWindow.startAt + clockErrorMs,
    url: 'fairtime://limits',
  });
}
