import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useNumberField } from '../../context/useNumberField';
import { USAGE_BEFORE_LIMITS } from '../../domain/usageBefore';
import { NumberField } from '../NumberField';

/** Returns the `field` of `UsageBeforeField`. Its value is `null` while it is empty. */
export function useUsageBeforeField() {
  return useNumberField(useSnapshot().profile.usageBeforeMin, USAGE_BEFORE_LIMITS);
}

export function UsageBeforeField({ field }) {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('stats.usageBefore.label')}
      unit={t('stats.usageBefore.unit')}
      hint={t('stats.usageBefore.hint')}
      field={field}
    />
  );
}
