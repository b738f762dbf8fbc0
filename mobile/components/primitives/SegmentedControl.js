import { StyleSheet, View } from 'react-native';

import { radii, sizes, useThemedStyles } from '../../src/theme';
import AppText from './AppText';
import PressableArea from './PressableArea';

/** `options` is a list of `{value, label, accessibilityLabel?}`. */
const SegmentedControl = ({ options, value, onChange }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="tab"
            label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSubtle'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 3,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    touchTarget: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingVertical: 3,
    },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: radii.control - 2,
    },
    selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
  });

export default SegmentedControl;
