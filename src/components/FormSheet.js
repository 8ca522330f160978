import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FormGuard } from './LeaveGuard';
import { Sheet } from './Sheet';
import { showEarnedToast } from '../context/toasts';

/** A sheet that edits a setting. `onSubmit(onSaved)` calls `onSaved` with the Credits it earned. */
export function FormSheet({ title, subtitle, isDirty, isPending, onSubmit, children }) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);

  function handleSaved(credits) {
    showEarnedToast(credits);
    setIsSaved(true);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button label={t('common.save')} isBusy={isPending} onPress={() => onSubmit(handleSaved)} />
      }
    >
      {children}
      <FormGuard isDirty={isDirty} isSaved={isSaved} />
    </Sheet>
  );
}
