import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useServiceQuery } from '../../context/useServiceQuery';
import { findHealthStatusError } from '../../domain/sources';
import { readHealthAccess } from '../../services/system/accessService';
import { requestHealthAccess } from '../../services/system/permissionService';
import { Banner } from '../Banner';
import { AccessErrorBanner } from '../earn/AccessErrorBanner';
import { PermissionStep } from './PermissionStep';

export function HealthStep(stepProps) {
  const { t } = useTranslation();
  const status = useSnapshot().deviceStatus.healthAccess?.status ?? 'denied';
  const { runAction, isPending } = useAction();
  useServiceQuery(['healthAccess'], readHealthAccess, { topics: ['appOpen'] });
  const canRequest = status === 'denied' || isPending;

  const request = canRequest && {
    label: t('onboarding.health.action'),
    isBusy: isPending,
    onPress: () => runAction(requestHealthAccess, stepProps.onNext),
  };

  return (
    <PermissionStep {...stepProps} request={request}>
      {canRequest || status === 'granted' ? (
        <Banner tone="info" message={t('onboarding.health.note')} />
      ) : (
        <AccessErrorBanner accessError={findHealthStatusError(status)} />
      )}
    </PermissionStep>
  );
}
