import { StyleSheet } from 'react-native';

import { sizes } from '../../src/theme';
import AppText from './AppText';
import PressableArea from './PressableArea';

const LinkButton = ({
  label,
  accessibilityLabel = label,
  color = 'primary',
  isDisabled,
  onPress,
  style,
}) => (
  <PressableArea
    label={accessibilityLabel}
    isDisabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.link, style]}
  >
    <AppText variant="bodyStrong" color={color}>
      {label}
    </AppText>
  </PressableArea>
);

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default LinkButton;
