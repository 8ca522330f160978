import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { findHealthStatusProblem } from '../../domain/sources';
import { requestHealthAccess } from '../../services/permissionService';
import { Banner } from '../Banner';
import { AccessProblemBanner } from '../earn/AccessProblemBanner';
import { PermissionStep } from './PermissionStep';

export function HealthStep(stepProps) {
  const { t } = useTranslation();
  const status = useSnapshot().deviceStatus.healthAccess?.status ?? 'denied';
  const { perform, isPending } = useAction();
  const canRequest = status === 'denied' || isPending;

  const request = canRequest && {
    label: t('onboarding.health.action'),
    isBusy: isPending,
    onPress: () => perform(requestHealthAccess, stepProps.onNext),
  };

  return (
    <PermissionStep {...stepProps} request={request}>
      {canRequest || status === 'granted' ? (
        <Banner tone="info" message={t('onboarding.health.note')} />
      ) : (
        <AccessProblemBanner problem={findHealthStatusProblem(status)} />
      )}
    </PermissionStep>
  );
}
