import { useTranslation } from 'react-i18next';

import { SettingsPreview } from '../components/earn/SettingsPreview';
import { FormSheet } from '../components/FormSheet';
import { NumberField } from '../components/NumberField';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useNumberField, validateFields } from '../context/useNumberField';
import { GOAL_LIMITS_BY_KIND } from '../domain/inputLimits';
import { getSourceName } from '../locales/describeSource';
import { formatQuantity, formatValue } from '../locales/format';
import { setSourceGoal } from '../services/earning/sourceService';

export function SourceGoalSheet({ route }) {
  const { t } = useTranslation();
  const { sources, strictMode } = useSnapshot();
  const { id, kind, goal, unit } = sources.find((source) => source.id === route.params.sourceId);
  const limits = GOAL_LIMITS_BY_KIND[kind];
  const goalField = useNumberField(goal, limits);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });

  function submitForm(onSaved) {
    if (!validateFields(goalField)) return;
    runAction((context) => setSourceGoal(context, id, goalField.value), onSaved);
  }

  return (
    <FormSheet
      title={getSourceName(id)}
      subtitle={t(
        strictMode.isHoldingChanges ? 'earn.settings.heldGoal' : 'earn.settings.goalsHint',
      )}
      preview={<SettingsPreview goal={{ sourceId: id, value: goalField.value ?? goal }} />}
      error={error}
      isDirty={goalField.isDirty}
      isPending={isPending}
      onSubmit={submitForm}
    >
      <NumberField
        label={t('source.dailyGoal')}
        unit={t(`common.unit.${unit}`)}
        hint={t('source.goalRange', {
          min: formatValue(limits.min, unit),
          max: formatQuantity(limits.max, unit),
        })}
        field={goalField}
      />
    </FormSheet>
  );
}
