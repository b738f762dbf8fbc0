import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../src/theme';
import AppText from '../primitives/AppText';
import Column from './Column';
import Row from './Row';

/** The large header of a tab's root screen. `children` stay pinned below the title. */
const TabHeader = ({ title, overline, actions, children }) => (
  <Column gap="md" style={styles.header}>
    <Row style={styles.titleRow}>
      <Column isFlexible>
        {overline ? (
          <AppText variant="label" color="textSubtle" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </AppText>
      </Column>
      {actions}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleRow: { minHeight: sizes.touchTarget },
});

export default TabHeader;
