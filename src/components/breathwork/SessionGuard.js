import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '../LeaveGuard';

/** Asks before a session that has not been paid yet is left. */
export function SessionGuard({ isActive, onLeave }) {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      isActive={isActive}
      title={t('breathwork.leaveDialog.title')}
      message={t('breathwork.leaveDialog.message')}
      confirmLabel={t('breathwork.leaveDialog.confirm')}
      cancelLabel={t('breathwork.leaveDialog.cancel')}
      onLeave={onLeave}
    />
  );
}
