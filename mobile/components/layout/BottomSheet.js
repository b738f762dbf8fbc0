import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useThemedStyles } from '../../src/theme';
import AppText from '../primitives/AppText';
import IconButton from '../primitives/IconButton';
import Row from './Row';
import { useSlideIn } from './useSlideIn';

const ENTRY_OFFSET = 320;

/** Visible while mounted. It fits its content; `isFullHeight` suits a searchable list. */
const BottomSheet = ({ title, isFullHeight = false, onClose, children }) => {
  const styles = useThemedStyles(createStyles);
  const slideStyle = useSlideIn(ENTRY_OFFSET);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present the next sheet or dialog during a native dismissal animation.
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.sheet,
            slideStyle,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSubtle" onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    fullHeight: { flex: 1 },
    header: { padding: spacing.sm, paddingLeft: spacing.lg, paddingTop: spacing.md },
  });

export default BottomSheet;
