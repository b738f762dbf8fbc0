import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../src/theme';
import { useScrollProps } from './useScrollProps';

/** A padded, scrolling column of cards. `gap` is a `spacing` key. */
const ScrollContent = ({ onRefresh, gap = 'md', children }) => (
  <ScrollView
    {...useScrollProps(onRefresh)}
    contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
});

export default ScrollContent;
