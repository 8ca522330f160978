import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { usePolledValue } from '../../context/usePolledValue';
import { MINUTE_MS } from '../../domain/dates';
import { formatDuration } from '../../locales/format';
import { getRemainingMs } from '../../services/system/clock';
import { ConfirmDialog } from '../ConfirmDialog';

export function LockNowDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const { session, profile, unlockPolicy } = useSnapshot();
  const unusedMinutes = usePolledValue(
    useCallback(() => Math.floor(getRemainingMs(clock, session) / MINUTE_MS), [clock, session]),
  );

  function selectMessageKey() {
    if (unusedMinutes === 0) return 'lastMinute';
    // Minutes bought before midnight go back to yesterday's count.
    const countsToday = unusedMinutes <= unlockPolicy.unlockedMinutes;
    return profile.dailyLimitMin !== null && countsToday ? 'returnsToLimit' : 'uncounted';
  }

  return (
    <ConfirmDialog
      title={t('home.lockDialog.title')}
      message={t(`home.lockDialog.${selectMessageKey()}`, {
        duration: formatDuration(unusedMinutes),
      })}
      confirmLabel={t('home.lockDialog.confirm')}
      cancelLabel={t('home.lockDialog.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
