import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDuration } from '../../locales/format';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** A row of preset durations on a sheet. `options` are in minutes. */
export function DurationChips({ label, options, minutes, onChange }) {
  const isWrapped = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          isOnSurface
          style={[styles.chip, isWrapped && styles.halfRow]}
          label={formatDuration(option)}
          isSelected={option === minutes}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: '22%', paddingHorizontal: 6 },
  halfRow: { minWidth: '45%' },
});
