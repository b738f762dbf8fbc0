import { StyleSheet, View } from 'react-native';

import { spacing } from '../../src/theme';

/** `gap` is a `spacing` key. */
const Row = ({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      isWrapping && styles.wrapping,
      { gap: spacing[gap], alignItems: align, justifyContent: justify },
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
