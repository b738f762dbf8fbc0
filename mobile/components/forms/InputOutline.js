import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';

const InputOutline = ({ isFocused = false, isInvalid = false, children }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    outline: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  });

export default InputOutline;
