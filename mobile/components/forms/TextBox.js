import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE, spacing, useAppTheme } from '../../src/theme';
import InputOutline from './InputOutline';

/** An outlined `TextInput` with optional `leading` and `trailing` elements. */
const TextBox = ({ label, isInvalid, leading, trailing, onBlur, ...inputProps }) => {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputOutline isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSubtle}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
        ]}
        {...inputProps}
      />
      {trailing}
    </InputOutline>
  );
};

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, fontSize: 16 },
  multiline: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

export default TextBox;
