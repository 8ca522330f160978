import Toast from 'react-native-toast-message';

import { describeError } from '../locales/describeError';
import { formatCredits } from '../locales/format';
import { i18n } from '../locales/i18n';
import { announceMessage } from './announcements';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export const TOAST_ACTION_DURATION_MS = LONG_DURATION_MS;

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, { icon = 'checkmark-circle', action, isLong } = {}) {
  announceMessage(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { icon, action },
    visibilityTime: isLong || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(error) {
  showToast(describeError(error), { icon: 'alert-circle', isLong: true });
}

/** Takes the result of a query's `refetch`, whose second failure would otherwise look like the first. */
export function showRetryFailure({ isError }) {
  if (isError) showToast(i18n.t('errors.stillFailing'), { icon: 'alert-circle' });
}

export function showEarnedToast(credits) {
  if (credits > 0) showToast(i18n.t('common.earnedNotice', { credits: formatCredits(credits) }));
}
