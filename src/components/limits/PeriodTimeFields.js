import { useTranslation } from 'react-i18next';

import { calculatePeriodMinutes, PERIOD_MINUTES } from '../../domain/blockedPeriods';
import { formatDuration, formatMinuteOfDay } from '../../locales/format';
import { FieldError } from '../NumberField';
import { Text } from '../Text';
import { SteppedSlider } from './SteppedSlider';

/** The start and the end of `period`. `onChange` receives the changed field. */
export function PeriodTimeFields({ period, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { startMinute, endMinute } = period;
  const lengthKey = endMinute > 0 && endMinute < startMinute ? 'endsNextDay' : 'endsSameDay';
  return (
    <>
      <SteppedSlider
        label={t('limits.form.start')}
        value={startMinute}
        valueText={formatMinuteOfDay(startMinute)}
        range={PERIOD_MINUTES}
        onChange={(minute) => onChange({ startMinute: minute })}
      />
      <SteppedSlider
        label={t('limits.form.end')}
        value={endMinute}
        valueText={formatMinuteOfDay(endMinute)}
        range={PERIOD_MINUTES}
        onChange={(minute) => onChange({ endMinute: minute })}
      />
      {isInvalid ? (
        <FieldError message={t('limits.form.invalid.times')} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t(`limits.form.${lengthKey}`, {
            duration: formatDuration(calculatePeriodMinutes(period)),
          })}
        </Text>
      )}
    </>
  );
}
