import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitRow } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { Slider } from '../Slider';
import { Text } from '../Text';

/** A labelled slider between two buttons that move it one step, for ranges too fine to drag. */
export function SteppedSlider({ label, value, valueText, range, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View accessible style={styles.header}>
        <Text variant="secondaryLabel">{label}</Text>
        <Text variant="heading">{valueText}</Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          fill="background"
          isRepeatable
          label={t('limits.stepper.decrease', { label })}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - range.step)}
        />
        <View style={styles.slider}>
          <Slider
            label={label}
            value={value}
            valueText={valueText}
            range={range}
            onChange={onChange}
          />
        </View>
        <IconButton
          icon="add"
          fill="background"
          isRepeatable
          label={t('limits.stepper.increase', { label })}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + range.step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  header: { ...splitRow, columnGap: 12 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1 },
});
