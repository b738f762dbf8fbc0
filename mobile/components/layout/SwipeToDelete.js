import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { useThemedStyles } from '../../src/theme';
import AppIcon from '../primitives/AppIcon';
import PressableArea from '../primitives/PressableArea';

/**
 * Reveals a delete button named `label` when the row is swiped left. The screen must offer the same
 * deletion without a gesture. `onOpenChange` gets true as a swipe starts and false once the row has closed.
 */
const SwipeToDelete = ({ label, onDelete, onOpenChange, children }) => {
  const styles = useThemedStyles(createStyles);
  const renderDeleteButton = () => (
    <PressableArea label={label} onPress={() => onDelete()} style={styles.button}>
      <AppIcon name="trash" size={22} color="surface" />
    </PressableArea>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onOpenChange?.(true)}
      onSwipeableClose={() => onOpenChange?.(false)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    button: {
      width: 72,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.danger,
    },
  });

export default SwipeToDelete;
