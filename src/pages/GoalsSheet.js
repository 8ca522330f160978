import { useTranslation } from 'react-i18next';

import { FormSheet } from '../components/FormSheet';
import { GoalFields, useGoalsForm } from '../components/GoalFields';

export function GoalsSheet() {
  const { t } = useTranslation();
  const form = useGoalsForm();
  return (
    <FormSheet
      title={t('settings.goals.title')}
      subtitle={t('settings.appliesAtOnce')}
      isDirty={form.isDirty}
      isPending={form.isPending}
      onSubmit={form.submitForm}
    >
      <GoalFields form={form} />
    </FormSheet>
  );
}
