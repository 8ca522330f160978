import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { showErrorToast } from '../context/toasts';
import { describeError } from '../locales/describeError';
import { deleteUnreadableData, suspendLock } from '../services/system/serviceContext';

/** Replaces the app when it cannot run. It uses only `adapters`, since there may be no database. */
export function StartupErrorPage({ adapters, error, hasRetried, onRetry, onRestart }) {
  const { t } = useTranslation();
  const [lockStatus, setLockStatus] = useState('locked');
  const [deletionStatus, setDeletionStatus] = useState('idle');

  function reportError(actionError) {
    adapters.logger.logError('recovery', actionError);
    showErrorToast(actionError);
  }

  async function unlockApps() {
    setLockStatus('unlocking');
    try {
      await suspendLock(adapters);
      setLockStatus('unlocked');
    } catch (actionError) {
      reportError(actionError);
      setLockStatus('locked');
    }
  }

  async function deleteData() {
    setDeletionStatus('deleting');
    await deleteUnreadableData(adapters).catch(reportError);
    onRestart();
  }

  const footer = (
    <>
      <Button label={t('common.retry')} onPress={onRetry} />
      {lockStatus === 'unlocked' ? (
        <Banner tone="success" role="alert" message={t('lock.recovery.unlocked')} />
      ) : (
        <Button
          label={t('lock.recovery.unlock')}
          variant="secondary"
          isBusy={lockStatus === 'unlocking'}
          onPress={unlockApps}
        />
      )}
      <Button
        label={t('lock.recovery.reset')}
        variant="plain"
        onPress={() => setDeletionStatus('confirming')}
      />
    </>
  );

  const isDeleting = deletionStatus === 'deleting';
  return (
    <Page footer={footer}>
      <EmptyState
        illustration="error"
        title={t(hasRetried ? 'lock.recovery.repeatedTitle' : 'lock.recovery.title')}
        message={
          hasRetried && error.code !== 'DATABASE_TOO_NEW'
            ? t('lock.recovery.advice')
            : describeError(error)
        }
      />
      {deletionStatus !== 'idle' && (
        <ConfirmDialog
          isDestructive
          isBusy={isDeleting}
          title={t('lock.recovery.resetQuestion')}
          message={t('lock.recovery.resetMessage')}
          confirmLabel={t(isDeleting ? 'lock.deletion.progress' : 'settings.delete.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={deleteData}
          onCancel={() => setDeletionStatus('idle')}
        />
      )}
    </Page>
  );
}
