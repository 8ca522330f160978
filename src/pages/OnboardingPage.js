import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AppsStep } from '../components/onboarding/AppsStep';
import { GoalsStep } from '../components/onboarding/GoalsStep';
import { HealthStep } from '../components/onboarding/HealthStep';
import { IntroStep } from '../components/onboarding/IntroStep';
import { ScreenTimeStep } from '../components/onboarding/ScreenTimeStep';
import { StepToolbar } from '../components/onboarding/StepToolbar';
import { useServiceContext } from '../context/ServiceContext';
import { useAction } from '../context/useAction';
import { useErrorReporter } from '../context/useErrorReporter';
import { useServiceQuery } from '../context/useServiceQuery';
import {
  completeOnboarding,
  loadOnboardingStepIndex,
  saveOnboardingStepIndex,
} from '../services/system/onboardingService';

const STEPS = [
  { name: 'lock', Step: IntroStep },
  { name: 'earn', Step: IntroStep },
  { name: 'spend', Step: IntroStep },
  { name: 'screenTime', Step: ScreenTimeStep },
  { name: 'health', Step: HealthStep },
  { name: 'goals', Step: GoalsStep },
  { name: 'apps', Step: AppsStep },
];

export function OnboardingPage() {
  const { data: storedStepIndex, error } = useServiceQuery(
    ['onboardingStepIndex'],
    loadOnboardingStepIndex,
  );
  if (storedStepIndex === undefined && !error) return null;
  return <OnboardingSteps initialStepIndex={storedStepIndex ?? 0} />;
}

function OnboardingSteps({ initialStepIndex }) {
  const context = useServiceContext();
  const { runAction } = useAction();
  const reportError = useErrorReporter('onboarding');
  const [stepIndex, setStepIndex] = useState(initialStepIndex);

  const goToStep = useCallback(
    (index) => {
      setStepIndex(index);
      saveOnboardingStepIndex(context, index).catch(reportError);
    },
    [context, reportError],
  );
  const goBack = () => goToStep(Math.max(0, stepIndex - 1));
  const goNext = () =>
    stepIndex < STEPS.length - 1 ? goToStep(stepIndex + 1) : runAction(completeOnboarding);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || stepIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goToStep(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, goToStep]),
  );

  const { name, Step } = STEPS[stepIndex];
  const toolbar = <StepToolbar stepIndex={stepIndex} stepCount={STEPS.length} onBack={goBack} />;
  return <Step name={name} toolbar={toolbar} onNext={goNext} onBack={goBack} />;
}
