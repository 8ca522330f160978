import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestartServices } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useUptimeWait } from '../../context/useUptimeWait';
import { MINUTE_MS } from '../../domain/dates';
import { formatCredits, formatNumber } from '../../locales/format';
import { deleteAllData } from '../../services/system/serviceContext';
import { Banner } from '../Banner';
import { ConfirmDialog } from '../ConfirmDialog';
import { Row } from '../Row';

const STRICT_MODE_WAIT_MS = MINUTE_MS;

export function DeleteDataRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="trash"
        tone="danger"
        title={t('settings.delete.title')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDataDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function DeleteDataDialog({ onClose }) {
  const { t } = useTranslation();
  const { balance, strictMode } = useSnapshot();
  const restartServices = useRestartServices();
  const { runAction, isPending } = useAction();
  const secondsLeft = useUptimeWait(strictMode.isHoldingChanges ? STRICT_MODE_WAIT_MS : 0);

  async function deleteData(context) {
    try {
      await deleteAllData(context);
    } catch (error) {
      // That failure leaves the database closed.
      if (error.code === 'ERASE_FAILED') restartServices();
      else onClose();
      throw error;
    }
    restartServices();
  }

  function getConfirmLabel() {
    if (secondsLeft > 0) return t('lock.deletion.wait', { seconds: formatNumber(secondsLeft) });
    return t(isPending ? 'lock.deletion.progress' : 'settings.delete.confirm');
  }

  return (
    <ConfirmDialog
      isDestructive
      isBusy={isPending}
      isConfirmDisabled={secondsLeft > 0}
      title={t('settings.delete.question')}
      message={t('settings.delete.message', { credits: formatCredits(balance) })}
      confirmLabel={getConfirmLabel()}
      cancelLabel={t('common.cancel')}
      onConfirm={() => runAction(deleteData)}
      onCancel={onClose}
    >
      {strictMode.isHoldingChanges && (
        <Banner tone="info" icon="shield-checkmark" message={t('lock.deletion.strictMode')} />
      )}
    </ConfirmDialog>
  );
}
