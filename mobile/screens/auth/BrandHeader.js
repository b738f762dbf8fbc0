import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, BrandMark, Column, Row } from '../../components';
import { spacing } from '../../src/theme';

// Below this height, a stacked header pushes the sign-in button off the screen.
const MIN_STACKED_WINDOW_HEIGHT = 640;

const BrandHeader = () => {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  const Container = isStacked ? Column : Row;

  return (
    <Column gap="xs" style={isStacked && styles.stacked}>
      <Container gap="lg">
        <BrandMark size={isStacked ? 72 : 48} />
        <AppText variant="display" role="heading">
          Topset
        </AppText>
      </Container>
      <AppText color="textSubtle">Your club, your coach, your best lifts.</AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  stacked: { marginBottom: spacing.lg },
});

export default BrandHeader;
