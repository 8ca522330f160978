import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { requestScreenTimeAccess } from '../../services/system/permissionService';
import { Banner } from '../Banner';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { SelectionMark } from '../SelectionMark';
import { PermissionStep } from './PermissionStep';

export function ScreenTimeStep(stepProps) {
  const { t } = useTranslation();
  const steps = useSnapshot().deviceStatus.screenTimeAccess?.steps ?? [];
  const { runAction, isPending } = useAction();
  const [wasRefused, setWasRefused] = useState(false);
  const missingStep = steps.find((step) => !step.isGranted);
  const requestedStep = missingStep ?? (isPending ? steps[steps.length - 1] : null);

  const request = requestedStep && {
    label: t(`onboarding.screenTime.step.${requestedStep.id}.action`),
    isBusy: isPending,
    onPress: () =>
      runAction(requestScreenTimeAccess, (isGranted) =>
        isGranted ? stepProps.onNext() : setWasRefused(true),
      ),
  };

  return (
    <PermissionStep {...stepProps} request={request}>
      {wasRefused && missingStep && steps.length === 1 && (
        <Banner message={t('onboarding.screenTime.refused')} />
      )}
      <ListCard>
        {steps.map(({ id, isGranted }) => (
          <Row
            key={id}
            accessible
            title={t(`onboarding.screenTime.step.${id}.title`)}
            subtitle={t(isGranted ? 'settings.allowed' : `onboarding.screenTime.step.${id}.hint`)}
            trailing={<SelectionMark isSelected={isGranted} />}
          />
        ))}
      </ListCard>
    </PermissionStep>
  );
}
