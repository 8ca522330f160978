import { useTranslation } from 'react-i18next';

import { useAccessRequest } from '../../context/useAccessRequest';
import { Banner } from '../Banner';
import { ListCard } from '../Card';
import { Footnote } from '../Footnote';
import { Row } from '../Row';
import { SelectionMark } from '../SelectionMark';
import { PermissionStep } from './PermissionStep';

export function ScreenTimeStep(stepProps) {
  const { t } = useTranslation();
  const { steps, missingStep, isPending, requestAccess, failureMessage } = useAccessRequest();
  const requestedStep = missingStep ?? (isPending ? steps[steps.length - 1] : null);

  const request = requestedStep && {
    label: t(`onboarding.screenTime.step.${requestedStep.id}.action`),
    isBusy: isPending,
    onPress: () => requestAccess(stepProps.onNext),
  };
  const instruction = failureMessage ? (
    <Banner role="alert" message={failureMessage} />
  ) : (
    requestedStep && <Footnote>{t(`lock.accessStep.${requestedStep.id}.instruction`)}</Footnote>
  );

  return (
    <PermissionStep {...stepProps} request={request} instruction={instruction}>
      <ListCard>
        {steps.map(({ id, isGranted }) => (
          <Row
            key={id}
            accessible
            title={t(`onboarding.screenTime.step.${id}.title`)}
            subtitle={t(isGranted ? 'settings.allowed' : `lock.accessStep.${id}.purpose`)}
            trailing={<SelectionMark isSelected={isGranted} />}
          />
        ))}
      </ListCard>
    </PermissionStep>
  );
}
