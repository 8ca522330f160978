import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { FormSheet } from '../components/FormSheet';
import { SteppedSlider } from '../components/limits/SteppedSlider';
import { Text } from '../components/Text';
import { DurationChips } from '../components/unlock/DurationChips';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import {
  DAILY_LIMIT_MINUTES,
  evaluateUnlockPolicy,
  proposeDailyLimit,
} from '../domain/unlockPolicy';
import { formatDuration } from '../locales/format';
import { setDailyLimit } from '../services/unlock/limitService';

const PRESET_MINUTES = [30, 60, 120, 180];

export function DailyLimitSheet() {
  const { t } = useTranslation();
  const { profile, unlockInputs, strictMode } = useSnapshot();
  const [initialMinutes] = useState(profile.dailyLimitMin ?? proposeDailyLimit(profile));
  const [minutes, setMinutes] = useState(initialMinutes);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const preview = evaluateUnlockPolicy({ ...unlockInputs, dailyLimitMin: minutes });

  return (
    <FormSheet
      title={t('limits.daily.title')}
      subtitle={t('limits.daily.subtitle')}
      isDirty={minutes !== initialMinutes}
      error={error}
      isPending={isPending}
      onSubmit={(onSaved) => runAction((context) => setDailyLimit(context, minutes), onSaved)}
    >
      {strictMode.isHoldingChanges && (
        <Banner tone="info" icon="shield-checkmark" message={t('limits.daily.held')} />
      )}
      <SteppedSlider
        label={t('limits.daily.field')}
        value={minutes}
        valueText={formatDuration(minutes)}
        range={DAILY_LIMIT_MINUTES}
        onChange={setMinutes}
      />
      <DurationChips
        label={t('limits.daily.presets')}
        options={PRESET_MINUTES}
        minutes={minutes}
        onChange={setMinutes}
      />
      <Text variant="secondary" color="textMuted">
        {preview.dailyMinutesLeft > 0
          ? t('limits.daily.leavesToday', { duration: formatDuration(preview.dailyMinutesLeft) })
          : t('limits.daily.leavesNothing', { duration: formatDuration(preview.unlockedMinutes) })}
      </Text>
    </FormSheet>
  );
}
