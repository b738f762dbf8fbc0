import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import PressableArea from './PressableArea';

/**
 * A single choice among `options` (`{value, label}`). The chips wrap; with `isScrollable` they form
 * one row that extends through the screen's padding. `children` follow the last chip.
 */
const ChipGroup = ({ options, value, onChange, label, isScrollable = false, children }) => {
  const styles = useThemedStyles(createStyles);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.wrapped]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'primary'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </PressableArea>
        );
      })}
      {children}
    </View>
  );

  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    wrapped: { flexWrap: 'wrap' },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    scrollerContent: { paddingHorizontal: spacing.lg },
    chip: {
      maxWidth: 280,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderRadius: radii.control,
      backgroundColor: colors.primaryContainer,
    },
    selectedChip: { backgroundColor: colors.primary },
  });

export default ChipGroup;
