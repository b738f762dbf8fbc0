import { StyleSheet } from 'react-native';

import { ActionButton, AppText, Column, Row } from '../../../components';
import { spacing } from '../../../src/theme';

const ComparisonBar = ({ isSelecting, selectedCount, onStart, onCancel }) => {
  const prompt = selectedCount === 0 ? 'Tap the first photo.' : 'Now tap the second photo.';
  return (
    <Row style={styles.bar}>
      <Column isFlexible>
        <AppText color={isSelecting ? 'primary' : 'textSubtle'} aria-live="polite">
          {isSelecting ? prompt : 'See two side by side.'}
        </AppText>
      </Column>
      {isSelecting ? (
        <ActionButton isCompact variant="tonal" label="Cancel" onPress={onCancel} />
      ) : (
        <ActionButton
          isCompact
          variant="tonal"
          icon="swap-horizontal"
          label="Compare"
          onPress={onStart}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default ComparisonBar;
