import { useTranslation } from 'react-i18next';

import { SettingsPreview } from '../components/earn/SettingsPreview';
import { FormSheet } from '../components/FormSheet';
import { GoalFields, useGoalsForm } from '../components/GoalFields';
import { UsageBeforeField, useUsageBeforeField } from '../components/stats/UsageBeforeField';
import { useSnapshot } from '../context/SnapshotContext';
import { STEPS_SOURCE_ID } from '../domain/sources';

export function GoalsSheet() {
  const { t } = useTranslation();
  const { profile, strictMode } = useSnapshot();
  const usageBefore = useUsageBeforeField();
  const form = useGoalsForm(usageBefore);
  const preview = (
    <SettingsPreview
      profile={{ dailyUnlockTargetMin: form.unlockTarget.value ?? profile.dailyUnlockTargetMin }}
      goal={{ sourceId: STEPS_SOURCE_ID, value: form.stepGoal.value ?? profile.dailyStepGoal }}
    />
  );
  return (
    <FormSheet
      title={t('settings.goals.title')}
      subtitle={t(
        strictMode.isHoldingChanges ? 'earn.settings.heldGoals' : 'earn.settings.goalsHint',
      )}
      preview={preview}
      error={form.error}
      isDirty={form.isDirty}
      isPending={form.isPending}
      onSubmit={form.submitForm}
    >
      <GoalFields form={form} />
      <UsageBeforeField field={usageBefore} />
    </FormSheet>
  );
}
