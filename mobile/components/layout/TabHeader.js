import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../src/theme';
import AppText from '../primitives/AppText';
import Column from './Column';
import Row from './Row';

/** The large header of a tab's root screen. `children` stay pinned below the title. */
const TabHeader = ({ title, overline, actions, children }) => (
  <Column gap="md" style={styles.header}>
    <View>
      {overline ? (
        <AppText variant="label" color="textSubtle">
          {overline}
        </AppText>
      ) : null}
      <Row style={styles.titleRow}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </View>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});

export default TabHeader;
