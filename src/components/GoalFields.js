import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useNumberField, validateFields } from '../context/useNumberField';
import { GOAL_LIMITS_BY_KIND, UNLOCK_TARGET_LIMITS } from '../domain/inputLimits';
import { saveGoals } from '../services/earning/targetService';
import { NumberField } from './NumberField';

/** The form of the two daily goals, shared by onboarding and Settings. */
export function useGoalsForm() {
  const { profile } = useSnapshot();
  const stepGoal = useNumberField(profile.dailyStepGoal, GOAL_LIMITS_BY_KIND.steps);
  const unlockTarget = useNumberField(profile.dailyUnlockTargetMin, UNLOCK_TARGET_LIMITS);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });

  function submitForm(onSaved) {
    if (!validateFields(stepGoal, unlockTarget)) return;
    const goals = { dailyStepGoal: stepGoal.value, dailyUnlockTargetMin: unlockTarget.value };
    runAction((context) => saveGoals(context, goals), onSaved);
  }

  const isDirty = stepGoal.isDirty || unlockTarget.isDirty;
  return { stepGoal, unlockTarget, isDirty, isPending, error, submitForm };
}

/** `stepGoalOffer` is shown under the step goal. */
export function GoalFields({ form, stepGoalOffer }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        label={t('settings.goals.stepGoal')}
        unit={t('common.unit.steps')}
        hint={t('settings.goals.stepGoalHint')}
        field={form.stepGoal}
      />
      {stepGoalOffer}
      <NumberField
        label={t('settings.goals.unlockTarget')}
        unit={t('common.unit.min')}
        hint={t('settings.goals.unlockTargetHint')}
        field={form.unlockTarget}
      />
    </>
  );
}
