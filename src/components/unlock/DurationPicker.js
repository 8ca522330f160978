import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServiceContext } from '../../context/ServiceContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { usePolledValue } from '../../context/usePolledValue';
import { MINUTE_MS } from '../../domain/dates';
import { UNLOCK_MINUTES } from '../../domain/unlockPolicy';
import { describeMoment } from '../../locales/describeLimits';
import { formatDuration, formatNumber } from '../../locales/format';
import { getRemainingMs } from '../../services/system/clock';
import { Figure } from '../Figure';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { DurationChips } from './DurationChips';

const PRESET_MINUTES = [5, 15, 30, 60];

export function DurationPicker({ minutes, maxMinutes, session, onChange }) {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const { today } = useSnapshot();
  const startMinute = usePolledValue(
    useCallback(
      () => Math.floor((clock.getNowMs() + getRemainingMs(clock, session)) / MINUTE_MS),
      [clock, session],
    ),
  );
  const endMs = (startMinute + minutes) * MINUTE_MS;
  const hasChoice = maxMinutes > UNLOCK_MINUTES.min;

  return (
    <>
      <View>
        <Figure isCentered value={formatNumber(minutes)} caption={t('common.unit.min')} />
        <Text variant="secondary" color="textMuted" isCentered>
          {t('unlock.locksAgain', { time: describeMoment(endMs, today) })}
        </Text>
        {hasChoice && (
          <Slider
            label={t('unlock.duration')}
            value={minutes}
            valueText={formatDuration(minutes)}
            range={{ ...UNLOCK_MINUTES, max: maxMinutes }}
            onChange={onChange}
          />
        )}
      </View>
      {hasChoice && (
        <DurationChips
          label={t('unlock.presets')}
          options={[...new Set(PRESET_MINUTES.map((preset) => Math.min(preset, maxMinutes)))]}
          minutes={minutes}
          onChange={onChange}
        />
      )}
    </>
  );
}
