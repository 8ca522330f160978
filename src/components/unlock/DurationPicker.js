import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServiceContext } from '../../context/ServiceContext';
import { usePolledValue } from '../../context/usePolledValue';
import { MINUTE_MS } from '../../domain/dates';
import { UNLOCK_MINUTES } from '../../domain/unlockPolicy';
import { formatDuration, formatNumber, formatTime } from '../../locales/format';
import { getRemainingMs } from '../../services/system/clock';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Figure } from '../Figure';
import { Slider } from '../Slider';
import { Text } from '../Text';

const PRESET_MINUTES = [5, 15, 30, 60];

export function DurationPicker({ minutes, session, onChange }) {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const startMinute = usePolledValue(
    useCallback(
      () => Math.floor((clock.getNowMs() + getRemainingMs(clock, session)) / MINUTE_MS),
      [clock, session],
    ),
  );

  return (
    <>
      <View>
        <Figure isCentered value={formatNumber(minutes)} caption={t('common.unit.min')} />
        <Text variant="secondary" color="textMuted" isCentered>
          {t('unlock.locksAgain', { time: formatTime((startMinute + minutes) * MINUTE_MS) })}
        </Text>
        <Slider
          label={t('unlock.duration')}
          value={minutes}
          valueText={formatDuration(minutes)}
          range={UNLOCK_MINUTES}
          onChange={onChange}
        />
      </View>
      <ChipGroup label={t('unlock.presets')}>
        {PRESET_MINUTES.map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            isOnSurface
            style={styles.preset}
            label={formatDuration(presetMinutes)}
            isSelected={presetMinutes === minutes}
            onPress={() => onChange(presetMinutes)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  preset: { minWidth: '22%', paddingHorizontal: 6 },
});
