import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showEarnedToast } from '../context/toasts';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { FormGuard } from './LeaveGuard';
import { Sheet } from './Sheet';

/**
 * A sheet that edits a setting. `onSubmit(onSaved)` calls `onSaved` with the Credits it earned.
 * `error`, or else `preview`, stays directly above Save while `children` scroll.
 */
export function FormSheet({
  title,
  subtitle,
  preview,
  error,
  isDirty,
  isPending,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);

  function handleSaved(credits) {
    showEarnedToast(credits);
    setIsSaved(true);
  }

  const footer = (
    <>
      {error ? <ErrorBanner error={error} /> : preview}
      <Button label={t('common.save')} isBusy={isPending} onPress={() => onSubmit(handleSaved)} />
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} footer={footer}>
      {children}
      <FormGuard isDirty={isDirty} isSaved={isSaved} />
    </Sheet>
  );
}
