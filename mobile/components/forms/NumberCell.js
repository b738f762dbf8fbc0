import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { formatInputValue } from '../../src/domain/numberInput';
import { radii, sizes, useAppTheme, useThemedStyles } from '../../src/theme';

const MAX_CELL_FONT_SCALE = 1.15;
const MAX_FULL_SIZE_LENGTH = 5;

/** A compact numeric input for tables. `value` is a prefilled number or the typed text. */
const NumberCell = ({
  label,
  value,
  isInteger,
  isInvalid,
  isTransparent,
  style,
  ...inputProps
}) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const text = formatInputValue(value);
  return (
    <TextInput
      aria-label={label}
      value={text}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      placeholderTextColor={colors.textSubtle}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.cell,
        text.length > MAX_FULL_SIZE_LENGTH && styles.longText,
        isTransparent && styles.transparent,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    cell: {
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      borderWidth: 2,
      borderColor: colors.transparent,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
      color: colors.textPrimary,
      fontSize: 16,
      fontWeight: '700',
      textAlign: 'center',
    },
    longText: { fontSize: 13 },
    transparent: { backgroundColor: colors.transparent },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  });

export default NumberCell;
