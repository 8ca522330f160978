import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { useNumberField, validateFields } from '../../context/useNumberField';
import { RULE_REWARD_LIMITS, THRESHOLD_LIMITS_BY_KIND } from '../../domain/inputLimits';
import { formatValue } from '../../locales/format';

/** Holds the fields of the rule form. `draft` is `null` while any of them is invalid. */
export function useRuleForm(initialRule) {
  const { sources } = useSnapshot();
  const [sourceId, setSourceId] = useState(initialRule.sourceId);
  const [weekdays, setWeekdays] = useState(initialRule.weekdays);
  const source = sources.find(({ id }) => id === sourceId);
  const threshold = useNumberField(initialRule.threshold, THRESHOLD_LIMITS_BY_KIND[source.kind]);
  const reward = useNumberField(initialRule.rewardCredits, RULE_REWARD_LIMITS);
  const isValid =
    threshold.value !== undefined && reward.value !== undefined && weekdays.length > 0;

  function selectSource(newSource) {
    setSourceId(newSource.id);
    // A threshold in another unit means nothing, so it restarts from the new source's goal.
    if (newSource.unit !== source.unit)
      threshold.setText(formatValue(newSource.goal, newSource.unit));
  }

  return {
    source,
    selectSource,
    threshold,
    reward,
    weekdays,
    setWeekdays,
    draft: isValid
      ? {
          id: initialRule.id,
          sourceId,
          unit: source.unit,
          threshold: threshold.value,
          rewardCredits: reward.value,
          weekdays,
        }
      : null,
    isDirty:
      sourceId !== initialRule.sourceId ||
      String([...weekdays].sort()) !== String(initialRule.weekdays) ||
      threshold.isDirty ||
      reward.isDirty,
    revealErrors: () => validateFields(threshold, reward),
  };
}
