import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** While `isActive`, asks before any navigation removes the screen. `onLeave` replaces leaving. */
export function LeaveGuard({ isActive, onLeave, ...dialogTexts }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction || !isActive) return null;

  function handleConfirm() {
    setBlockedAction(null);
    if (onLeave) onLeave();
    else navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      {...dialogTexts}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

/** Asks before a form's changes are discarded, and closes the form once `isSaved`. */
export function FormGuard({ isDirty, isSaved, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeForm = useEffectEvent(onClose ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isSaved) closeForm();
  }, [isSaved]);
  return (
    <LeaveGuard
      isActive={isDirty && !isSaved}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
