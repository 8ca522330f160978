import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../context/announcements';
import { useUptimeWait } from '../../context/useUptimeWait';
import { SECOND_MS } from '../../domain/dates';
import { EMERGENCY_UNLOCK } from '../../domain/unlockPolicy';
import { formatNumber } from '../../locales/format';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RefusalLayout } from './RefusalLayout';

/** Counts down the wait, then offers the emergency unlock. `price` is `{ duration, cost }` as text. */
export function EmergencyWait({ price, isPending, error, onConfirm }) {
  const { t } = useTranslation();
  const secondsLeft = useUptimeWait(EMERGENCY_UNLOCK.waitMs);
  const isReady = secondsLeft === 0;
  const title = t(isReady ? 'unlock.emergency.readyTitle' : 'unlock.emergency.waitTitle');
  useAnnouncement(title);

  const countdown = (
    <View
      accessible
      role="timer"
      aria-label={t('unlock.emergency.secondsLeft', {
        count: secondsLeft,
        amount: formatNumber(secondsLeft),
      })}
    >
      <Text variant="title" isTabular>
        {formatNumber(secondsLeft)}
      </Text>
    </View>
  );

  return (
    <RefusalLayout
      emblem={isReady ? <Icon name="lock-open" size={44} color="accentFill" /> : countdown}
      progress={1 - (secondsLeft * SECOND_MS) / EMERGENCY_UNLOCK.waitMs}
      title={title}
      message={t(isReady ? 'unlock.emergency.readyMessage' : 'unlock.emergency.waitMessage', price)}
      error={error}
    >
      <Button
        variant="secondary"
        label={t('unlock.emergency.confirm', price)}
        isDisabled={!isReady}
        isBusy={isPending}
        onPress={onConfirm}
      />
    </RefusalLayout>
  );
}
