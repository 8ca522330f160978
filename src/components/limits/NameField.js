import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, layout } from '../../styles/theme';
import { createThemedStyles, useColors } from '../../styles/useTheme';
import { FieldError } from '../NumberField';
import { Text } from '../Text';

export function NameField({ label, value, maxLength, errorMessage, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="secondaryLabel">{label}</Text>
      <TextInput
        aria-label={label}
        value={value}
        maxLength={maxLength}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        selectionColor={colors.accentFill}
        style={[styles.input, isFocused && styles.focused, errorMessage && styles.invalid]}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: layout.buttonHeight,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 18,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
