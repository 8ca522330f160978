import { StyleSheet } from 'react-native';

import { formatDuration } from '../../locales/format';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

/** A row of preset durations on a sheet. `options` are in minutes. */
export function DurationChips({ label, options, minutes, onChange }) {
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          isOnSurface
          style={styles.chip}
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
});
