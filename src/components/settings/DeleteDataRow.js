import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestartServices } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { formatCredits } from '../../locales/format';
import { deleteAllData } from '../../services/system/serviceContext';
import { ConfirmDialog } from '../ConfirmDialog';
import { Row } from '../Row';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const { balance } = useSnapshot();
  const restartServices = useRestartServices();
  const { runAction } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteData() {
    setIsConfirming(false);
    runAction(deleteAllData, restartServices);
  }

  return (
    <>
      <Row
        icon="trash"
        tone="danger"
        title={t('settings.delete.title')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('settings.delete.question')}
          message={t('settings.delete.message', { credits: formatCredits(balance) })}
          confirmLabel={t('settings.delete.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={deleteData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
