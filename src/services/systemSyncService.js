import { dependsOnDeviceData } from '../domain/earningDay';
import { calculateAffordableMinutes } from '../domain/unlock';
import { formatDuration, formatNumber, formatTime } from '../locales/format';
import { i18n } from '../locales/i18n';
import { getBalance } from '../models/ledgerTotalModel';
import { getActiveSession } from '../models/unlockSessionModel';
import { settleAll } from '../utils/async';
import { getRemainingMs } from './clockService';
import { loadEarningDay } from './earningService';

const UNLOCK_ENDED_ID = 'unlockEnded';
const REMINDER_ID = 'eveningReminder';
const REMINDER_HOUR = 21;

/** Makes the shield's text, the notifications and the background task agree with the database. */
export function syncSystemState(context) {
  return context.enqueueSystemTask(async () => {
    const { day, balance, session } = await context.database.read(async (connection) => ({
      day: await loadEarningDay(connection, context),
      balance: await getBalance(connection),
      session: await getActiveSession(connection),
    }));
    const { notificationsOn, creditsPerMinute } = day.profile;
    const needsReads = dependsOnDeviceData(day);
    await settleAll([
      syncShieldText(context, { balance, creditsPerMinute }),
      syncUnlockEndedNotice(context, notificationsOn ? session : null),
      syncReminder(context, notificationsOn && needsReads),
      needsReads ? context.backgroundTask.register() : context.backgroundTask.unregister(),
    ]);
  });
}

async function syncShieldText({ screenTime, notifier }, { balance, creditsPerMinute }) {
  const minutes = calculateAffordableMinutes({ balance, creditsPerMinute });
  const message = i18n.t(minutes > 0 ? 'system.shieldBalance' : 'system.shieldLowBalance', {
    count: balance,
    amount: formatNumber(balance),
    duration: formatDuration(minutes),
  });
  await screenTime.updateShieldText({ message, canNotify: await notifier.hasPermission() });
}

function syncUnlockEndedNotice({ notifier, clock }, session) {
  if (getRemainingMs(clock, session) === 0) return notifier.cancel(UNLOCK_ENDED_ID);
  return notifier.schedule({
    id: UNLOCK_ENDED_ID,
    title: i18n.t('system.unlockEndedTitle'),
    body: i18n.t('system.unlockEndedBody', { time: formatTime(session.endAt) }),
    at: session.endAt,
  });
}

function syncReminder({ notifier }, isEnabled) {
  if (!isEnabled) return notifier.cancel(REMINDER_ID);
  return notifier.scheduleDaily({
    id: REMINDER_ID,
    title: i18n.t('system.reminderTitle'),
    body: i18n.t('system.reminderBody'),
    hour: REMINDER_HOUR,
  });
}
