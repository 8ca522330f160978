import { formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const UNLOCK_ENDED_ID = 'unlockEnded';

export function syncUnlockNotifications({ notifier }, { profile, session }) {
  if (!profile.notificationsOn || !session) return notifier.cancel(UNLOCK_ENDED_ID);
  return notifier.schedule({
    id: UNLOCK_ENDED_ID,
    title: i18n.t('system.unlockEndedTitle'),
    body: i18n.t('system.unlockEndedBody', { time: formatTime(session.endAt) }),
    at: session.endAt,
  });
}
