import { StyleSheet } from 'react-native';

import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../primitives/AppText';
import Quantity from '../primitives/Quantity';

/** The figures above a `TrendCard`'s chart. `quantity` holds `Quantity` props. */
const TrendHeader = ({ label, badge, quantity, caption }) => (
  <Column>
    <Row style={styles.labelRow}>
      <Column isFlexible>
        <AppText variant="label" color="textSubtle">
          {label}
        </AppText>
      </Column>
      {badge}
    </Row>
    <Quantity {...quantity} />
    <AppText variant="caption" color="textSubtle">
      {caption}
    </AppText>
  </Column>
);

const styles = StyleSheet.create({
  // A constant height keeps the chart still while scrubbing changes the label and badge.
  labelRow: { minHeight: 30 },
});

export default TrendHeader;
