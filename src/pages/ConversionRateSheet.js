import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../components/Banner';
import { SettingsPreview } from '../components/earn/SettingsPreview';
import { Figure } from '../components/Figure';
import { FormSheet } from '../components/FormSheet';
import { Slider } from '../components/Slider';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { calculateDailyTarget } from '../domain/credits';
import { CONVERSION_RATE_LIMITS } from '../domain/inputLimits';
import { evaluateUnlockPolicy } from '../domain/unlockPolicy';
import { formatCredits, formatDuration, formatNumber } from '../locales/format';
import { saveConversionRate } from '../services/earning/targetService';

const EXAMPLE_MINUTES = 30;
// The slider counts tenths, because a native slider's fractional steps are inexact.
const TENTHS_RANGE = {
  min: CONVERSION_RATE_LIMITS.min * 10,
  max: CONVERSION_RATE_LIMITS.max * 10,
  step: 1,
};

export function ConversionRateSheet() {
  const { t } = useTranslation();
  const { profile, unlockInputs } = useSnapshot();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const [creditsPerMinute, setCreditsPerMinute] = useState(profile.creditsPerMinute);
  const policy = evaluateUnlockPolicy({ ...unlockInputs, creditsPerMinute }, EXAMPLE_MINUTES);
  const example = t('settings.rate.example', {
    duration: formatDuration(EXAMPLE_MINUTES),
    cost: formatCredits(policy.cost),
    affordable: formatDuration(policy.affordableMinutes),
    target: formatCredits(calculateDailyTarget({ ...profile, creditsPerMinute })),
  });

  return (
    <FormSheet
      title={t('settings.rate.title')}
      subtitle={t('earn.settings.rateHint')}
      preview={<SettingsPreview profile={{ creditsPerMinute }} />}
      error={error}
      isDirty={creditsPerMinute !== profile.creditsPerMinute}
      isPending={isPending}
      onSubmit={(onSaved) =>
        runAction((context) => saveConversionRate(context, creditsPerMinute), onSaved)
      }
    >
      <View>
        <Figure
          isCentered
          value={formatNumber(creditsPerMinute, 1)}
          caption={t('settings.rate.unit', { count: creditsPerMinute })}
        />
        <Slider
          label={t('settings.rate.title')}
          value={Math.round(creditsPerMinute * 10)}
          valueText={t('settings.rate.value', { credits: formatCredits(creditsPerMinute) })}
          range={TENTHS_RANGE}
          onChange={(tenths) => setCreditsPerMinute(tenths / 10)}
        />
      </View>
      <Banner tone="info" message={example} />
    </FormSheet>
  );
}
