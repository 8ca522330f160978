import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, layout } from '../styles/theme';
import { createThemedStyles, useColors } from '../styles/useTheme';
import { Text } from './Text';
import { useAnnouncement } from '../context/announcements';

/** `field` comes from `useNumberField`. It is drawn for a card or a sheet. */
export function NumberField({ label, unit, hint, field }) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { errorMessage } = field;

  function handleBlur() {
    setIsFocused(false);
    field.revealError();
  }

  return (
    <View style={styles.field}>
      <Text variant="secondaryLabel">{label}</Text>
      <View style={[styles.box, isFocused && styles.focusedBox, errorMessage && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          value={field.text}
          onChangeText={field.setText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          inputMode={field.limits.decimalCount > 0 ? 'decimal' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={2}
          selectionColor={colors.accentFill}
          style={styles.input}
        />
        <Text variant="secondary" color="textMuted">
          {unit}
        </Text>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="captionLabel" color="danger">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.buttonHeight - 3,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 18,
  },
}));
