import { MINUTE_MS } from '../../domain/dates';
import { formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { settleAll } from '../../utils/async';

const WARNING_ID = 'unlockWarning';
// Version 1 scheduled its notification under this id too, so a sync replaces or cancels that one.
const ENDED_ID = 'unlockEnded';
const UNLOCK_URL = 'fairtime://unlock';

/** Sets the warning a minute before the end of an unlock, and the notice at the end. */
export function syncUnlockNotifications(context, snapshot) {
  const { screenTime, notifier, clock } = context;
  const { profile, lockState, session } = snapshot;
  const isEnabled = profile.notificationsOn && lockState.status === 'enforced';
  if (screenTime.capabilities.postsUnlockNotices) {
    return settleAll([
      screenTime.setUnlockNotices(isEnabled ? describeServiceNotices() : null),
      notifier.cancel(ENDED_ID),
    ]);
  }
  if (!isEnabled || !session) {
    return settleAll([notifier.cancel(WARNING_ID), notifier.cancel(ENDED_ID)]);
  }

  const warningAt = session.endAt - MINUTE_MS;
  return settleAll([
    warningAt > clock.getNowMs()
      ? notifier.schedule({
          id: WARNING_ID,
          title: i18n.t('system.unlockWarningTitle'),
          body: i18n.t('system.unlockWarningBody'),
          at: warningAt,
          url: UNLOCK_URL,
        })
      : notifier.cancel(WARNING_ID),
    notifier.schedule({
      id: ENDED_ID,
      title: i18n.t('system.unlockEndedTitle'),
      body: i18n.t('system.unlockEndedAtBody', { time: formatTime(session.endAt) }),
      at: session.endAt,
      url: UNLOCK_URL,
    }),
  ]);
}

function describeServiceNotices() {
  return {
    warningTitle: i18n.t('system.unlockWarningTitle'),
    warningBody: i18n.t('system.unlockWarningBody'),
    endedTitle: i18n.t('system.unlockEndedTitle'),
    endedBody: i18n.t('system.unlockEndedBody'),
  };
}
