import { formatDuration, formatNumber } from './format';
import { i18n } from './i18n';

export function describeShieldText({ balance, unlockPolicy: { affordableMinutes } }) {
  return i18n.t(affordableMinutes > 0 ? 'shield.balance' : 'shield.lowBalance', {
    count: balance,
    amount: formatNumber(balance),
    duration: formatDuration(affordableMinutes),
  });
}
