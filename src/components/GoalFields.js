import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useNumberField, validateFields } from '../context/useNumberField';
import { GOAL_LIMITS_BY_KIND, UNLOCK_TARGET_LIMITS } from '../domain/inputLimits';
import { saveGoals } from '../services/earning/targetService';
import { saveUsageBeforeFairtime } from '../services/history/usageBeforeService';
import { NumberField } from './NumberField';

/**
 * The form of the two daily goals, shared by onboarding and Settings. `usageBefore` is the optional
 * result of `useUsageBeforeField`, which is then validated and saved with them.
 */
export function useGoalsForm(usageBefore) {
  const { profile } = useSnapshot();
  const stepGoal = useNumberField(profile.dailyStepGoal, GOAL_LIMITS_BY_KIND.steps);
  const unlockTarget = useNumberField(profile.dailyUnlockTargetMin, UNLOCK_TARGET_LIMITS);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const fields = [stepGoal, unlockTarget, usageBefore].filter(Boolean);

  async function saveFields(context) {
    const goals = { dailyStepGoal: stepGoal.value, dailyUnlockTargetMin: unlockTarget.value };
    const credits = await saveGoals(context, goals);
    if (usageBefore) await saveUsageBeforeFairtime(context, usageBefore.value);
    return credits;
  }

  function submitForm(onSaved) {
    if (validateFields(...fields)) runAction(saveFields, onSaved);
  }

  const isDirty = fields.some((field) => field.isDirty);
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
