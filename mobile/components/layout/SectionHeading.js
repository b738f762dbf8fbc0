import { StyleSheet } from 'react-native';

import { spacing } from '../../src/theme';
import AppText from '../primitives/AppText';
import LinkButton from '../primitives/LinkButton';
import Row from './Row';

/** `action` holds `LinkButton` props; `detail` is plain trailing text. */
const SectionHeading = ({ title, detail, action }) => (
  <Row justify="space-between" style={action ? styles.withAction : styles.withoutAction}>
    <AppText variant="section" role="heading">
      {title}
    </AppText>
    {detail ? (
      <AppText variant="caption" color="textSubtle">
        {detail}
      </AppText>
    ) : null}
    {action && <LinkButton {...action} style={styles.action} />}
  </Row>
);

const styles = StyleSheet.create({
  withoutAction: { marginTop: spacing.sm },
  // Offsets the link's touch target so that both forms occupy the same height.
  withAction: { marginTop: -3, marginBottom: -11 },
  action: { alignItems: 'flex-end' },
});

export default SectionHeading;
