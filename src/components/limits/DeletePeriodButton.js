import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { useStrictModeGate } from '../../context/useStrictModeGate';
import { coversPreviousPeriods } from '../../domain/blockedPeriods';
import { deleteBlockedPeriod } from '../../services/unlock/limitService';
import { ConfirmDialog } from '../ConfirmDialog';
import { TextButton } from '../TextButton';

export function DeletePeriodButton({ period, onDeleted }) {
  const { t } = useTranslation();
  const { blockedPeriods } = useSnapshot();
  const { runAction } = useAction();
  const runUnlessHeld = useStrictModeGate();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    const otherPeriods = blockedPeriods.filter(({ id }) => id !== period.id);
    if (coversPreviousPeriods(otherPeriods, blockedPeriods)) setIsConfirming(true);
    else runUnlessHeld('blockedPeriods', () => setIsConfirming(true));
  }

  function deletePeriod() {
    setIsConfirming(false);
    runAction(
      (context) => deleteBlockedPeriod(context, period.id),
      () => {
        showToast(t('limits.form.deleted'), { icon: 'trash' });
        onDeleted();
      },
    );
  }

  return (
    <>
      <TextButton label={t('common.delete')} color="danger" onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('limits.form.deleteTitle', { name: period.name })}
          message={t('limits.form.deleteMessage')}
          confirmLabel={t('limits.form.deleteConfirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={deletePeriod}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
