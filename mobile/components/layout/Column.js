import { StyleSheet, View } from 'react-native';

import { spacing } from '../../src/theme';

/** `gap` is a `spacing` key. `isFlexible` takes the parent's remaining space. */
const Column = ({ gap, align, isFlexible = false, style, ...viewProps }) => (
  <View
    style={[isFlexible && styles.flexible, { gap: spacing[gap], alignItems: align }, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

export default Column;
