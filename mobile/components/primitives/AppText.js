import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, typography, useAppTheme } from '../../src/theme';

/** `variant` is a `typography` key and `color` a palette key. `isNumeric` aligns digits. */
const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  isNumeric,
  style,
  ...textProps
}) => {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        isNumeric && styles.numeric,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});

export default AppText;
